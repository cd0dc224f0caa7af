import {
  calendarDays,
  taskCountOf,
  withoutTime,
} from '../../domain/calendar/calendarDays';
import {addDays, minutesToClock} from '../../domain/time/dates';
import {create} from '../../model/change';
import {DAILY} from '../../model/repeat';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import {selectPlanContext} from '../selectors';
import {openPlanner} from '../testing/openPlanner';
import {write} from '../write';

async function open(options) {
  const planner = await openPlanner(options);
  async function days(from, to = from) {
    const rows = await planner.read(read =>
      loadDayRows(read, addDays(from, -1), to),
    );
    const context = selectPlanContext(planner.store.getState());
    return calendarDays(rows, from, to, context);
  }
  const appoint = (date, fixedTime, durationMin, more = {}) =>
    planner.addTask({
      title: 'Appointment',
      anchorMode: 'fixed',
      ...{date, fixedTime, durationMin, ...more},
    });
  return {...planner, days, appoint};
}

const spans = day =>
  day.blocks.map(
    ({start, end}) => `${minutesToClock(start)}–${minutesToClock(end)}`,
  );

it('shows an appointment before Fajr once, on its own date', async () => {
  const {appoint, days} = await open();
  await appoint('2027-01-14', '05:00', 30);
  expect((await days('2027-01-13', '2027-01-15')).map(spans)).toEqual([
    [],
    ['05:00–05:30'],
    [],
  ]);
  expect((await days('2027-01-14')).map(spans)).toEqual([['05:00–05:30']]);
});

it('splits a task at midnight, and lists it on both days', async () => {
  const {appoint, days} = await open();
  await appoint('2027-01-14', '23:30', 75);
  await appoint('2027-01-15', '23:00', 60);
  const shown = await days('2027-01-14', '2027-01-16');
  expect(shown.map(spans)).toEqual([
    ['23:30–00:00'],
    ['00:00–00:45', '23:00–00:00'],
    [],
  ]);
  expect(shown.map(day => taskCountOf(day))).toEqual([1, 2, 0]);
});

it.each([
  ['2027-03-28', '03:00–03:45'],
  ['2027-10-31', '02:30–03:15'],
])('shows 02:30 once on the clock change of %s', async (date, span) => {
  const {appoint, days} = await open();
  await appoint(date, '02:30', 45);
  const shown = await days(addDays(date, -1), addDays(date, 1));
  expect(shown.map(spans)).toEqual([[], [span], []]);
});

it('keeps daily tasks at their times over a clock change', async () => {
  const {appoint, addTask, days} = await open();
  const repeat = DAILY;
  await appoint('2027-03-01', '09:00', 30, {repeat});
  await addTask({
    title: 'After Fajr',
    anchorPrayer: 'fajr',
    anchorMode: 'offset',
    offsetMin: 30,
    repeat,
  });
  const shown = await days('2027-03-26', '2027-03-30');
  expect(shown.map(day => day.blocks.map(block => block.start))).toEqual(
    shown.map(day => [day.lines[0].minute + 30, 9 * 60]),
  );
});

it('draws an Isha after midnight on the date of its clock time', async () => {
  const place = {
    lat: 48.1374,
    lng: 11.5755,
    cityLabel: 'Munich',
    timeZone: 'Europe/Berlin',
  };
  const [{lines}] = await (await open({place})).days('2027-06-22');
  expect(lines.map(line => line.window.prayer)).toEqual([
    'isha',
    'fajr',
    'dhuhr',
    'asr',
    'maghrib',
  ]);
  expect(lines[0].minute).toBeLessThan(15);
});

it('marks a prayer that has no time, and keeps a task that has no room', async () => {
  const {appoint, addTask, days} = await open();
  await appoint('2027-01-14', '16:00', 165);
  await addTask({
    title: 'Read',
    date: '2027-01-14',
    anchorPrayer: 'maghrib',
    anchorMode: 'window',
  });
  const [day, next] = await days('2027-01-14', '2027-01-15');
  expect(withoutTime(day)).toMatchObject([{prayer: 'maghrib'}]);
  expect(day.noRoom).toMatchObject([{task: {title: 'Read'}}]);
  expect([withoutTime(next), next.noRoom]).toEqual([[], []]);
});

it('draws an event on each of its dates, also if it began long before', async () => {
  const {dispatch, days} = await open();
  const event = {
    id: 'fair',
    seriesId: null,
    title: 'Fair',
    start: Date.parse('2027-01-10T09:00+01:00'),
    end: Date.parse('2027-01-15T12:00+01:00'),
    allDay: false,
    busy: true,
    canPrayDuring: true,
  };
  await dispatch(write([create('calendarEvent', event)]));
  const shown = await days('2027-01-14', '2027-01-16');
  expect(shown.map(spans)).toEqual([['00:00–00:00'], ['00:00–12:00'], []]);
});
