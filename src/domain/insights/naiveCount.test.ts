import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {calculateDay} from '../prayer/calculate';
import {workBehind} from './lists';
import {periodAt} from './period';
import {buildReport} from './report';
import {sumOf} from './tally';
import {BERLIN, activityOf, basisAt, fact} from './testing/planner';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const shift = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** Each place with a date on which its clocks change, if they ever do. */
const SETTINGS = [
  [BERLIN, '2027-03-28'],
  [BERLIN, '2027-10-31'],
  [basisAt(48.1374, 11.5755, 'Europe/Berlin'), '2027-06-21'],
  [basisAt(69.65, 18.96, 'Europe/Oslo'), '2027-06-21'],
  [basisAt(34.05, -118.24, 'America/Los_Angeles'), '2027-11-07'],
  [basisAt(-33.45, -70.67, 'America/Santiago'), '2027-09-05'],
  [basisAt(-31.55, 159.08, 'Australia/Lord_Howe'), '2027-04-04'],
  [basisAt(-43.95, -176.55, 'Pacific/Chatham'), '2027-09-26'],
  [basisAt(27.72, 85.32, 'Asia/Kathmandu'), '2027-01-06'],
  [basisAt(1.87, -157.43, 'Pacific/Kiritimati'), '2027-01-06'],
];

/** Asks Intl and the prayer calculation about one minute, and nothing else. */
function naiveReader(basis) {
  const {timeZone} = basis.place;
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const days = {};
  const timesOn = date =>
    (days[date] ??= calculateDay({date, ...basis, ...basis.place}));
  return instant => {
    const [calendarDate, clock] = format.format(instant).split(' ');
    const date = [1, 0, -1]
      .map(offset => shift(calendarDate, offset))
      .find(each => timesOn(each).fajr <= instant);
    const prayer = PRAYERS.findLast(each => timesOn(date)[each] <= instant);
    const weekday = new Date(date).getUTCDay();
    return {
      date,
      prayer,
      weekday,
      calendarDate,
      clock,
      hour: Number(clock.slice(0, 2)),
    };
  };
}

/** The whole minutes from one instant's until another's. */
const minutesFrom = (start, end) =>
  Array.from(
    {length: Math.floor(end / MINUTE) - Math.floor(start / MINUTE)},
    (_, index) => (Math.floor(start / MINUTE) + index) * MINUTE,
  );

function expectSame(report, metric, moments) {
  const {period} = report;
  const inside = moments.filter(
    ({date}) => date >= period.from && date <= period.to,
  );
  const check = (figure, cut) => {
    const naive = inside.filter(moment =>
      Object.entries(cut).every(([key, value]) => moment[key] === value),
    );
    const lines = workBehind(report.activity, metric, {
      hour: cut.hour,
      prayers: cut.prayer && [cut.prayer],
      weekdays: cut.weekday === undefined ? undefined : [cut.weekday],
    });
    expect([figure, sumOf(lines.map(line => line.amount))]).toEqual([
      naive.length,
      naive.length,
    ]);
  };
  const tally = report[metric];
  check(tally.total, {});
  tally.byHour.forEach((figure, hour) => check(figure, {hour}));
  tally.byWeekday.forEach((figure, weekday) => check(figure, {weekday}));
  for (const prayer of PRAYERS) {
    check(tally.byPrayer[prayer], {prayer});
    tally.byPrayerAndWeekday[prayer].forEach((figure, weekday) =>
      check(figure, {prayer, weekday}),
    );
  }
}

test('every bar, cell and list equals a minute-by-minute count', () => {
  const offset = fc.integer({min: -86_400, max: 86_400}).map(s => s * 1000);
  const length = fc.integer({min: 0, max: 36_000}).map(s => s * 1000);
  const stint = fc.record({
    from: offset,
    length,
    /** Which of three tasks it is tracked on. */
    task: fc.nat(2),
  });
  const finish = fc.record({
    tick: offset,
    corrected: fc.option(offset, {freq: 2}),
    appointment: fc.option(offset, {freq: 2}),
  });
  const scenario = fc.record({
    home: fc.constantFrom(...SETTINGS),
    trip: fc.option(fc.tuple(fc.constantFrom(...SETTINGS), offset), {freq: 2}),
    stints: fc.array(stint, {minLength: 2, maxLength: 5}),
    finishes: fc.array(finish, {minLength: 4, maxLength: 4}),
    daysLater: fc.constantFrom(-1, 0, 10, 27, 28),
  });
  fc.assert(
    fc.property(
      scenario,
      ({home: [basis, date], trip, stints, finishes, daysLater}) => {
        const origin = Date.parse(date);
        const placePeriod = [{since: 0, basis}];
        if (trip) {
          placePeriod.push({since: origin + trip[1], basis: trip[0][0]});
        }
        const readers = placePeriod.map(each => naiveReader(each.basis));
        const read = instant => {
          const minute = instant - (instant % MINUTE);
          const era = placePeriod.findLastIndex(each => each.since <= minute);
          return readers[era](minute);
        };
        const entries = stints.map((each, index) => ({
          id: `entry ${index}`,
          taskId: `task ${each.task}`,
          start: origin + each.from,
          end: origin + each.from + each.length,
        }));
        const tracked = new Set(
          entries.flatMap(({start, end}) => minutesFrom(start, end)),
        );

        const tasks = [];
        const doneTimes = finishes.map(
          ({tick, corrected, appointment}, index) => {
            const completedAt = origin + tick;
            const doneAt = corrected === null ? null : origin + corrected;
            // Across a journey, one clock time can name two instants.
            const start =
              !trip &&
              appointment !== null &&
              minutesFrom(
                origin + appointment,
                origin + appointment + MINUTE,
              )[0];
            const timing = start && {
              anchorMode: 'fixed',
              date: read(start).calendarDate,
              fixedTime: read(start).clock,
            };
            const task = fact(`task ${index}`, {
              completedAt,
              doneAt,
              ...timing,
            });
            tasks.push(task);

            const ends = entries
              .filter(
                ({taskId, end}) =>
                  taskId === task.id &&
                  read(end).date === read(completedAt).date,
              )
              .map(entry => entry.end);
            // A clock time that comes twice means the first.
            const first =
              start &&
              [60, 30, 0]
                .map(back => start - back * MINUTE)
                .find(each => read(each).clock === task.fixedTime);
            const ownEnd = first ? first + task.durationMin * MINUTE : Infinity;
            return (
              doneAt ??
              (ends.length > 0
                ? Math.max(...ends)
                : Math.min(ownEnd, completedAt))
            );
          },
        );

        const period = periodAt(shift(date, daysLater), 4, 0);
        const activity = activityOf(period, origin + 60 * DAY, {
          tasks,
          entries,
          placePeriod,
        });
        const report = buildReport(activity, period, 1);
        expectSame(report, 'minutes', [...tracked].map(read));
        expectSame(report, 'done', doneTimes.map(read));
      },
    ),
    {numRuns: 60},
  );
});

test.each(SETTINGS)(
  'the hours awake equal a minute-by-minute count, %#',
  (basis, date) => {
    const read = naiveReader(basis);
    const period = {from: shift(date, -1), to: date};
    const origin = Date.parse(date);
    const naive = Object.fromEntries(PRAYERS.map(prayer => [prayer, 0]));
    for (const moment of minutesFrom(origin - 2 * DAY, origin + 2 * DAY).map(
      read,
    )) {
      const awake = moment.clock >= '06:30' && moment.clock < '23:00';
      if (awake && moment.date >= period.from && moment.date <= period.to) {
        naive[moment.prayer] += 1;
      }
    }
    const activity = activityOf(period, origin + 60 * DAY, {
      placePeriod: [{since: 0, basis}],
    });
    expect(buildReport(activity, period, 1).awakeMinutes).toEqual(naive);
  },
);
