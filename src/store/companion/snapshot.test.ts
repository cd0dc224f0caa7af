import fc from 'fast-check';
import {nextPrayer} from '../../domain/prayer/prayerDay';
import {DAY, HOUR} from '../../domain/time/dates';
import {create} from '../../model/change';
import {PRAYERS} from '../../model/basics';
import {DAILY} from '../../model/repeat';
import {clockRead} from '../clock/slice';
import {selectAlmanac} from '../selectors';
import {updateSettings} from '../settings/settings';
import {tickTask} from '../tasks/status';
import {write} from '../write';
import {loadSnapshot} from './snapshot';
import {
  expectFixture,
  instant,
  pairedPlanner,
  planFixtureDay,
  publishedDay,
  settled,
} from './testing/pairedPlanner';

const ISTANBUL = {
  lat: 41.0082,
  lng: 28.9784,
  cityLabel: 'Istanbul',
  timeZone: 'Europe/Istanbul',
};

const prayersOf = snapshot => snapshot.days.flatMap(day => day.prayers);
const nextIn = (snapshot, now) =>
  prayersOf(snapshot).find(prayer => prayer.adhan > now);
const titlesOf = day => day.tasks.map(task => task.title);

test('the fixtures that Kotlin reads are what the app writes', async () => {
  const planner = await pairedPlanner();
  await planFixtureDay(planner);
  const snapshot = planner.link.latest();
  expectFixture('snapshot.json', snapshot);

  const almanac = selectAlmanac(planner.store.getState());
  const instants = prayersOf(snapshot)
    .slice(1, -1)
    .flatMap(({adhan}) => [adhan - 1, adhan]);
  expectFixture(
    'next-prayers.json',
    Object.fromEntries(instants.map(at => [at, nextPrayer(almanac, at).adhan])),
  );
});

test('it lists the open tasks of today and tomorrow at their times on Today', async () => {
  const planner = await pairedPlanner();
  const {transfer} = await planFixtureDay(planner);
  const [today, tomorrow, later] = planner.link.latest().days;
  const [placed] = (await planner.layoutOf()).blocks.dhuhr.items;

  expect(today.tasks).toMatchObject([
    {id: transfer, time: '12:47', start: placed.start},
    {title: 'Walk', time: '16:52'},
    {title: 'Call the bank', time: 'Carried over'},
  ]);
  expect(titlesOf(tomorrow)).toEqual(['Walk', placed.title, 'Call the bank']);
  expect([today.footnote, later.tasks]).toEqual([null, []]);
  expect(later.footnote).toMatch(/See your phone/);
  expect(today.prayers.map(({open, detail}) => [open, detail])).toEqual([
    [false, 'Iqama 06:30'],
    [true, 'Starts at 12:45'],
    [true, 'Jamaa 14:15'],
    [true, 'Mosque'],
    [true, 'Iqama 19:00'],
  ]);
  expect(later.prayers[0].detail).toBe('Calculated');
});

test('it follows Today: Jumu’ah, a moved slot, no time, no room, Later and events', async () => {
  const {addTask, dispatch, link} = await pairedPlanner();
  const fixed = {anchorMode: 'fixed', durationMin: 60};
  await addTask({...fixed, title: 'Meeting', fixedTime: '14:00'});
  await addTask({
    ...fixed,
    title: 'Flight',
    fixedTime: '16:00',
    durationMin: 180,
  });
  await addTask({
    title: 'Essay',
    anchorPrayer: 'maghrib',
    anchorMode: 'window',
  });
  await addTask({title: 'Some day', later: true});
  const event = {
    id: 'event',
    calendarId: 'work',
    title: 'Stand-up',
    start: instant('2027-01-15T15:30'),
    end: instant('2027-01-15T15:45'),
    allDay: false,
    busy: true,
    canPrayDuring: false,
  };
  await dispatch(write([create('calendarEvent', event)]));
  await settled();

  const [{prayers, tasks}] = link.latest().days;
  expect(prayers.slice(1, 4)).toMatchObject([
    {name: 'Jumu’ah'},
    {
      note: 'Pray Asr 15:00',
      detail: 'Pray Asr 15:00 · Calculated',
      start: instant('2027-01-15T15:00'),
    },
    {note: 'No time for Maghrib', start: prayers[3].adhan},
  ]);
  expect(tasks.map(({title, time}) => `${time} ${title}`)).toEqual([
    '14:00 Meeting',
    '16:00 Flight',
    'No room Essay',
  ]);
});

test('written at 12:00, it has the next prayer two days later, and ends after 14 days', async () => {
  const {link, store} = await pairedPlanner();
  const written = instant('2027-01-15T12:00');
  const later = written + 2 * DAY;
  const {adhan} = nextPrayer(selectAlmanac(store.getState()), later);

  expect(nextIn(link.latest(), later)).toMatchObject({name: 'Dhuhr', adhan});
  expect(nextIn(link.latest(), written + 13 * DAY)).toBeDefined();
  expect(nextIn(link.latest(), written + 14 * DAY)).toBeUndefined();
  expect(link.latest().texts.openApp).toMatch(/^Open the app/);
});

test('anywhere and at any time, it starts with the running day and rises', async () => {
  const {dispatch, resumeAt} = await pairedPlanner();
  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: -75, max: 75}),
      fc.integer({min: 0, max: 365 * 24}),
      async (lat, hours) => {
        const now = instant('2027-02-01T00:00') + hours * HOUR;
        resumeAt(instant('2027-01-15T12:00'));
        await dispatch(updateSettings({place: {...ISTANBUL, lat}}));
        resumeAt(now);
        const snapshot = await dispatch(loadSnapshot());
        const adhans = prayersOf(snapshot).map(prayer => prayer.adhan);
        expect(adhans).toEqual([...new Set(adhans)].sort((a, b) => a - b));
        expect(adhans).toHaveLength(14 * PRAYERS.length);
        expect(adhans[0]).toBeLessThanOrEqual(now);
        expect(snapshot.days[0].end).toBeGreaterThan(now);
      },
    ),
    {numRuns: 25},
  );
});

describe('it is rewritten', () => {
  test('when the place changes, with the zone named and no coordinates', async () => {
    const {dispatch, link} = await pairedPlanner();
    await dispatch(updateSettings({place: ISTANBUL}));
    await settled();
    expect(link.latest().days[0].prayers[1]).toMatchObject({
      time: '13:14',
      detail: 'Calculated · Istanbul time',
    });
    expect(link.published.join()).not.toMatch(/41\.0|28\.9|52\.5|13\.4/);
  });

  test('when the mosque republishes a time', async () => {
    const planner = await pairedPlanner();
    await planFixtureDay(planner);
    await planner.dispatch(write([publishedDay('2027-01-16', '07:00')]));
    await settled();
    expect(planner.link.latest().days[1].prayers[0].detail).toBe('Iqama 07:00');
  });

  test('when the language changes', async () => {
    const {dispatch, link} = await pairedPlanner();
    await dispatch(updateSettings({locale: 'de'}));
    await settled();
    expect(link.latest().texts.waiting).toBe('Wartet aufs Handy');
    expect(link.latest().days[0].prayers[0].detail).toBe('Berechnet');
  });

  test('when a task is ticked, a pause begins or the day rolls over', async () => {
    const {addTask, dispatch, link, resumeAt} = await pairedPlanner();
    await dispatch(tickTask(await addTask({title: 'Report'})));
    const pause = {id: 'pause', startDate: '2027-01-16', endDate: null};
    await dispatch(write([create('pause', pause)]));
    await settled();
    const [today, tomorrow] = link.latest().days;
    expect(today.tasks).toEqual([]);
    expect([today, tomorrow].map(day => day.prayers[4].open)).toEqual([
      true,
      false,
    ]);

    resumeAt('2027-01-16T07:00:00+01:00');
    await settled();
    expect(link.latest().days[0].date).toBe('2027-01-16');
  });

  test('after a failed attempt, but not as the minutes pass', async () => {
    const {addTask, link, store} = await pairedPlanner();
    const {publish} = link;
    link.publish = () => Promise.reject(new Error('The disk is full'));
    await addTask({title: 'First'});
    await settled();
    link.publish = publish;
    await addTask({title: 'Second'});
    await settled();
    expect(titlesOf(link.latest().days[0])).toEqual(['First', 'Second']);

    const count = link.published.length;
    const {now, device} = store.getState().clock;
    store.dispatch(clockRead({now: now + HOUR, device}));
    await settled();
    expect(link.published).toHaveLength(count);
  });
});

test('without a place it has no days, so the widget asks to open the app', async () => {
  const {link} = await pairedPlanner({place: null});
  expect(link.latest().days).toEqual([]);
});

test('at its fullest it fits a Wear data item, and says that tasks are left out', async () => {
  const {addTask, link} = await pairedPlanner();
  for (let count = 0; count < 51; count++) {
    const title = '🕌'.repeat(100);
    await addTask({title, repeat: DAILY, durationMin: 5});
  }
  for (let count = 0; count < 250; count++) {
    const tick = {kind: 'task', target: 'gone', date: '2027-01-15', at: 1};
    link.send(JSON.stringify({...tick, id: crypto.randomUUID()}));
  }
  await settled();
  const [today] = link.latest().days;
  expect(link.latest().confirmed).toHaveLength(200);
  expect(today.tasks).toHaveLength(50);
  expect(today.tasks[0].title).toBe(`${'🕌'.repeat(59)}…`);
  expect(today.footnote).toMatch(/See your phone/);
  // Leave room for the longest ids that tasks can have.
  const longIds = 2 * 50 * 200;
  expect(Buffer.byteLength(link.published.at(-1)) + longIds).toBeLessThan(
    100_000,
  );
});
