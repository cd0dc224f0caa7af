import {nextPrayer} from '../../domain/prayer/prayerDay';
import {itemsOf} from '../../domain/schedule/layOutDay';
import {
  AUCKLAND,
  ISTANBUL,
  LOS_ANGELES,
  MUNICH,
  mosqueDay,
} from '../../domain/testing/builders';
import {create} from '../../model/change';
import {markAsUsual, markPrayer} from './prayerLog';
import {
  selectAlmanac,
  selectFormat,
  selectNow,
  selectToday,
  selectZoneAt,
} from '../selectors';
import {updateSettings} from '../settings/settings';
import {openPlanner} from '../testing/openPlanner';
import {loadTimes} from '../times/times';
import {write} from '../write';

const MOSQUE = {
  id: 'mosque',
  name: 'Mosque',
  city: 'Berlin',
  lat: 52.5,
  lng: 13.4,
  timeZone: 'Europe/Berlin',
  publishedAt: 0,
};

function look({store}) {
  const state = store.getState();
  const almanac = selectAlmanac(state);
  return {
    almanac,
    today: selectToday(state),
    next: nextPrayer(almanac, selectNow(state)),
    time: selectFormat(state).time,
  };
}

test('after midnight in Munich the next prayer is the evening’s Isha', async () => {
  const {today, next, time} = look(
    await openPlanner({place: MUNICH, at: '2027-06-22T00:05+02:00'}),
  );
  expect([today, next.date, next.prayer, time(next.adhan)]).toEqual([
    '2027-06-21',
    '2027-06-21',
    'isha',
    '00:12',
  ]);
});

test('after Isha the next prayer has the next day’s source and iqama', async () => {
  const planner = await openPlanner({at: '2027-01-15T22:00+01:00'});
  await planner.dispatch(updateSettings({mosque: MOSQUE}));
  await planner.dispatch(write([create('mosqueDay', mosqueDay('2027-01-16'))]));
  await planner.dispatch(loadTimes());
  const {almanac, next, time} = look(planner);
  expect([next.date, next.prayer, time(next.iqama)]).toEqual([
    '2027-01-16',
    'fajr',
    '06:45',
  ]);
  expect([almanac('2027-01-15').source, almanac('2027-01-16').source]).toEqual([
    'unavailable',
    'mosque',
  ]);
});

test('a new place changes today at once, in its own zone, and no past day', async () => {
  const planner = await openPlanner({at: '2027-01-10T09:00+01:00'});
  await planner.dispatch(markPrayer('2027-01-10', 'fajr', 'jamaa'));
  const past = look(planner).almanac('2027-01-12');
  planner.resumeAt('2027-01-15T09:00+01:00');
  await planner.dispatch(updateSettings({place: ISTANBUL}));
  await planner.dispatch(loadTimes());
  const {almanac, next, time} = look(planner);
  expect(time(next.adhan)).toBe('13:14');
  expect(almanac('2027-01-12')).toEqual(past);
  const zoneAt = selectZoneAt(planner.store.getState());
  expect([past.windows.asr.adhan, next.adhan].map(zoneAt)).toEqual([
    'Europe/Berlin',
    'Europe/Istanbul',
  ]);
  expect(await planner.read(read => read.all('prayerLog'))).toMatchObject([
    {status: 'jamaa'},
  ]);
});

test('a journey west returns to the day that is still running there', async () => {
  const planner = await openPlanner({at: '2027-01-10T09:00+01:00'});
  planner.resumeAt('2027-01-15T07:00+01:00');
  await planner.dispatch(updateSettings({place: LOS_ANGELES}));
  await planner.dispatch(loadTimes());
  expect(look(planner)).toMatchObject({
    today: '2027-01-14',
    next: {date: '2027-01-15', prayer: 'fajr'},
  });
});

test('an appointment before Fajr shows on both days, at the same time', async () => {
  const planner = await openPlanner();
  await planner.addTask({
    title: 'Flight',
    date: '2027-01-14',
    anchorMode: 'fixed',
    fixedTime: '05:00',
  });
  const flight = [{start: Date.parse('2027-01-14T05:00+01:00')}];
  const [eve, own] = [
    await planner.layoutOf('2027-01-13'),
    await planner.layoutOf('2027-01-14'),
  ];
  expect(eve.blocks.isha.items).toMatchObject(flight);
  expect(own.beforeFajr).toMatchObject(flight);
  expect(itemsOf(own)).toEqual([]);
});

test.each([
  ['2027-03-28', '2027-03-28T03:00+02:00'],
  ['2027-10-31', '2027-10-31T02:30+02:00'],
])('an appointment at 02:30 on %s shows once', async (date, instant) => {
  const planner = await openPlanner();
  await planner.addTask({
    title: 'Shift',
    date,
    anchorMode: 'fixed',
    fixedTime: '02:30',
  });
  expect((await planner.layoutOf(date)).beforeFajr).toMatchObject([
    {start: Date.parse(instant)},
  ]);
});

test('a task put into the running window starts from then, and stays there', async () => {
  const planner = await openPlanner({at: '2027-01-06T11:00+01:00'});
  const id = await planner.addTask({title: 'Emails', anchorPrayer: 'fajr'});
  planner.resumeAt('2027-01-06T11:45+01:00');
  await planner.editTask(id, {title: 'Letters'});
  expect(itemsOf(await planner.layoutOf())).toMatchObject([
    {title: 'Letters', start: Date.parse('2027-01-06T11:00+01:00')},
  ]);
});

test('a setting that cannot be stored is taken back with a message', async () => {
  const planner = await openPlanner();
  planner.storage.setItem = () => Promise.reject(new Error('full'));
  expect(await planner.dispatch(updateSettings({method: 'ISNA'}))).toBe(false);
  expect(planner.store.getState()).toMatchObject({
    settings: {method: 'MWL'},
    toast: {current: {isError: true}},
  });
});

describe('Monday stays as it was lived', () => {
  const MONDAY = '2027-01-11';
  const adhans = day => Object.values(day.windows).map(window => window.adhan);

  test.each([
    [
      'east, before Fajr at home',
      MUNICH,
      ISTANBUL,
      '2027-01-12T07:30+03:00',
      'dhuhr',
    ],
    ['east, at midday', MUNICH, ISTANBUL, '2027-01-12T12:00+03:00', 'dhuhr'],
    [
      'west, before Fajr there',
      ISTANBUL,
      MUNICH,
      '2027-01-12T05:30+01:00',
      'fajr',
    ],
    [
      'far west, into its night',
      MUNICH,
      LOS_ANGELES,
      '2027-01-12T07:00+01:00',
      'fajr',
    ],
  ])('after flying %s', async (_way, home, place, at, prayer) => {
    const planner = await openPlanner({
      place: home,
      at: '2027-01-10T09:00+01:00',
    });
    const monday = look(planner).almanac(MONDAY);
    planner.resumeAt(at);
    await planner.dispatch(updateSettings({place}));
    await planner.dispatch(loadTimes());
    const {almanac, next} = look(planner);
    expect(adhans(almanac(MONDAY))).toEqual(adhans(monday));
    expect(almanac(MONDAY)).toMatchObject({
      placeName: home.cityLabel,
      timeZone: home.timeZone,
    });
    expect(next).toMatchObject({date: '2027-01-12', prayer});
    expect(almanac(next.date).placeName).toBe(place.cityLabel);
  });

  test('unless its prayers come again beyond the date line', async () => {
    const planner = await openPlanner({
      place: AUCKLAND,
      at: '2027-01-10T09:00+13:00',
    });
    planner.resumeAt('2027-01-11T11:00-08:00');
    await planner.dispatch(updateSettings({place: LOS_ANGELES}));
    await planner.dispatch(loadTimes());
    const {next, time} = look(planner);
    expect([next.date, next.prayer, time(next.adhan)]).toEqual([
      MONDAY,
      'dhuhr',
      '12:02',
    ]);
  });
});

test('a change made while the clock ran years ahead does not outlast the next', async () => {
  const cairo = {
    lat: 30.06,
    lng: 31.25,
    cityLabel: 'Cairo',
    timeZone: 'Africa/Cairo',
  };
  const planner = await openPlanner();
  planner.resumeAt('2030-01-01T12:00Z');
  await planner.dispatch(updateSettings({asrMadhab: 'hanafi'}));
  planner.resumeAt('2027-01-07T09:00+01:00');
  await planner.dispatch(updateSettings({place: cairo}));
  await planner.dispatch(loadTimes());
  const {almanac, next, time} = look(planner);
  expect([next.prayer, time(next.adhan)]).toEqual(['dhuhr', '12:02']);
  expect(
    ['2027-01-06', '2027-01-07', '2029-06-01'].map(
      date => almanac(date).placeName,
    ),
  ).toEqual(['Berlin', 'Cairo', 'Cairo']);
});

test('Makkah’s later Isha holds on Ramadan’s evenings, for those who choose it', async () => {
  const planner = await openPlanner();
  await planner.dispatch(
    updateSettings({method: 'Makkah', lateRamadanIsha: true}),
  );
  const gaps = () =>
    ['2027-02-06', '2027-02-07', '2027-03-07', '2027-03-08'].map(date => {
      const {maghrib, isha} = look(planner).almanac(date).windows;
      return (isha.adhan - maghrib.adhan) / 60_000;
    });
  expect(gaps()).toEqual([90, 120, 120, 90]);
  await planner.dispatch(updateSettings({lateRamadanIsha: false}));
  expect(gaps()).toEqual([90, 90, 90, 90]);
});

test('one tap marks a prayer as it has lately been prayed', async () => {
  const planner = await openPlanner();
  for (const [date, status] of [
    ['2027-01-03', 'jamaa'],
    ['2027-01-04', 'late'],
    ['2027-01-05', 'late'],
  ]) {
    await planner.dispatch(markPrayer(date, 'fajr', status));
  }
  await planner.dispatch(markAsUsual('2027-01-06', 'fajr', 'Fajr'));
  await planner.dispatch(markAsUsual('2027-01-06', 'dhuhr', 'Dhuhr'));
  const logs = await planner.read(read => read.all('prayerLog'));
  expect(logs.slice(-2).map(log => log.status)).toEqual(['jamaa', 'onTime']);
});
