import {clockAt} from '../../domain/time/zones';
import {datesOf, nearEnd} from '../../domain/timetable/ownSheet';
import {previewRule} from '../../domain/timetable/previewRule';
import {draftOf} from '../../domain/timetable/readDraft';
import {checkTable} from '../../domain/timetable/tableEdit';
import {later, monthOfDays} from '../../domain/timetable/testing/sheets';
import {NO_RULES} from '../../model/ownTimes';
import {selectAlmanac} from '../selectors';
import {updateSettings} from '../settings/settings';
import {BERLIN, openPlanner} from '../testing/openPlanner';
import {removeOwnTimes, saveOwnTimes, selectAdhansAhead} from './ownTimes';
import {importSoundDays, openTable} from './timetable';

const ISTANBUL = {
  lat: 41.01,
  lng: 28.95,
  cityLabel: 'Istanbul',
  timeZone: 'Europe/Istanbul',
};
const shifted = day => ({
  ...day,
  asr: {adhan: later(day.asr.adhan, 3), iqama: later(day.asr.adhan, 13)},
});
const SHEET = draftOf(
  [...monthOfDays('2027-01'), ...monthOfDays('2027-02')].map(shifted),
);

/** A planner with no `api`, so that any request would throw. */
async function withRules(rules = {}, options = {}) {
  const app = await openPlanner(options);
  const own = await app.dispatch(saveOwnTimes({...NO_RULES, ...rules}));
  async function dayOn(date) {
    await app.read(async () => undefined);
    const {source, windows, jumuah, timeZone} = selectAlmanac(
      app.store.getState(),
    )(date);
    const clock = instant => instant && clockAt(instant, timeZone);
    const prayers = Object.values(windows).map(({prayer, adhan, iqama}) => [
      prayer,
      [clock(adhan), clock(iqama)],
    ]);
    return {source, jumuah: jumuah.map(clock), ...Object.fromEntries(prayers)};
  }
  const importSheet = cells =>
    app.dispatch(importSoundDays(own.id, '2027-01', cells));
  return {...app, own, dayOn, importSheet};
}

test('rules give iqamas over calculated adhans, and the tag says so', async () => {
  const {dayOn} = await withRules({
    fajr: '+20 rounded to 15',
    dhuhr: 'Dhuhr 13:30',
    maghrib: 'Maghrib + 5',
    isha: '7:30; 8:00 on Sundays',
    jumuah: '12:30, 1:15',
  });
  expect(await dayOn('2027-01-08')).toEqual({
    source: 'calculated',
    fajr: ['06:09', '06:30'],
    dhuhr: ['12:14', null],
    asr: ['13:54', null],
    maghrib: ['16:11', '16:16'],
    isha: ['18:10', '19:30'],
    jumuah: ['12:30', '13:15'],
  });
  expect(await dayOn('2027-01-10')).toMatchObject({
    dhuhr: [expect.any(String), '13:30'],
    isha: [expect.any(String), '20:00'],
    jumuah: [],
  });
});

test('a fixed iqama is left out once the adhan has passed it, and the form says from when', async () => {
  const {dayOn, store} = await withRules({isha: '19:30'});
  const {misfit} = previewRule(
    'isha',
    '19:30',
    selectAdhansAhead(store.getState()),
  );
  expect(misfit.date).toBe('2027-03-01');
  expect((await dayOn(misfit.date)).isha[1]).toBeNull();
  expect((await dayOn('2027-02-28')).isha[1]).toBe('19:30');
});

test("a sheet's times come before the rules, and lived days stay", async () => {
  const {dayOn, importSheet} = await withRules({asr: '+30', isha: '+5'});
  expect(await importSheet(SHEET)).toEqual({count: 54, flawed: []});
  expect(await dayOn('2027-01-08')).toMatchObject({
    source: 'own',
    asr: ['13:57', '14:07'],
    isha: ['18:10', '18:15'],
  });
  const sources = await Promise.all(
    ['01-05', '02-28', '03-01'].map(
      async date => (await dayOn(`2027-${date}`)).source,
    ),
  );
  expect(sources).toEqual(['calculated', 'own', 'calculated']);
});

test('a sheet of iqamas alone stands over the calculated adhans', async () => {
  const {dayOn, importSheet} = await withRules();
  await importSheet({
    '2027-01-08': {'asr.iqama': '2:15', 'maghrib.iqama': '+5'},
  });
  expect(await dayOn('2027-01-08')).toMatchObject({
    source: 'calculated',
    asr: ['13:54', '14:15'],
    maghrib: ['16:11', '16:16'],
  });
});

test('a day with an impossible time waits in the table, and the others are in use', async () => {
  const {dayOn, importSheet, dispatch, own} = await withRules();
  const flawed = {...SHEET['2027-02-03'], 'asr.iqama': '13:00'};
  expect(await importSheet({...SHEET, '2027-02-03': flawed})).toEqual({
    count: 53,
    flawed: ['2027-02-03'],
  });
  expect((await dayOn('2027-02-03')).source).toBe('calculated');
  const table = await dispatch(openTable(own.id, '2027-01'));
  expect(checkTable(table, table.mosque)).toMatchObject({
    changedDates: ['2027-02-03'],
    errors: [{code: 'beforeAdhan'}],
  });
});

test('they rest during a journey, and hold again at home', async () => {
  const {dayOn, dispatch, importSheet} = await withRules({dhuhr: '13:30'});
  await importSheet(SHEET);
  await dispatch(updateSettings({place: ISTANBUL}));
  expect(await dayOn('2027-01-09')).toMatchObject({
    source: 'calculated',
    dhuhr: ['13:12', null],
  });
  await dispatch(updateSettings({place: BERLIN}));
  expect(await dayOn('2027-01-09')).toMatchObject({
    source: 'own',
    dhuhr: [expect.any(String), '13:30'],
  });
});

test('removing them keeps the days that were lived', async () => {
  const {dayOn, dispatch, importSheet, resumeAt, own} = await withRules({
    dhuhr: '13:30',
  });
  await importSheet(SHEET);
  resumeAt('2027-01-10T12:00:00+01:00');
  await dispatch(removeOwnTimes(own));
  expect(await dayOn('2027-01-08')).toMatchObject({
    source: 'own',
    dhuhr: ['12:14', '13:30'],
  });
  expect(await dayOn('2027-01-11')).toMatchObject({
    source: 'calculated',
    dhuhr: [expect.any(String), null],
  });
});

test('the end of a sheet is told for a week before and after', async () => {
  const {importSheet, dayOn, store, own} = await withRules();
  await importSheet({...SHEET, '2027-02-03': {}});
  await dayOn('2027-01-08');
  const dates = datesOf(store.getState().times.mosqueDays, own.id);
  expect(
    ['02-02', '02-20', '02-21', '03-07', '03-08'].map(date =>
      nearEnd(dates, `2027-${date}`),
    ),
  ).toEqual([undefined, undefined, '2027-02-28', '2027-02-28', undefined]);
});
