import {calendarDays, tasksOn} from '../../domain/calendar/calendarDays';
import {addDays, minutesToClock} from '../../domain/time/dates';
import {DAILY} from '../../model/repeat';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import {selectPlanContext} from '../selectors';
import {openPlanner} from '../testing/openPlanner';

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

it('splits a task at midnight, and counts it once', async () => {
  const {appoint, days} = await open();
  await appoint('2027-01-14', '23:30', 75);
  await appoint('2027-01-15', '23:00', 60);
  const shown = await days('2027-01-14', '2027-01-16');
  expect(shown.map(spans)).toEqual([
    ['23:30–00:00'],
    ['00:00–00:45', '23:00–00:00'],
    [],
  ]);
  expect(shown.map(day => tasksOn(day).length)).toEqual([1, 1, 0]);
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
  expect(lines.map(line => line.prayer)).toEqual([
    'isha',
    'fajr',
    'dhuhr',
    'asr',
    'maghrib',
  ]);
  expect(lines[0].minute).toBeLessThan(15);
});
