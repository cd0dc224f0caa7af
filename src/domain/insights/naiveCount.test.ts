import fc from 'fast-check';
import {PRAYERS} from '../../model/basics';
import {calculateDay} from '../prayer/calculate';
import {linesBehind} from './drillDown';
import {periodAt} from './period';
import {buildReport} from './report';
import {sumOf} from './tally';
import {BERLIN, basisAt, fact, ledgerOf} from './testing/planner';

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
    return {date, prayer, weekday, hour: Number(clock.slice(0, 2))};
  };
}

function expectSame(ledger, report, metric, moments) {
  const {period} = report;
  const inside = moments.filter(
    ({date}) => date >= period.from && date <= period.to,
  );
  const check = (figure, cut) => {
    const naive = inside.filter(moment =>
      Object.entries(cut).every(([key, value]) => moment[key] === value),
    );
    const lines = linesBehind(ledger, metric, {period, ...cut});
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
  const scenario = fc.record({
    home: fc.constantFrom(...SETTINGS),
    trip: fc.option(fc.tuple(fc.constantFrom(...SETTINGS), offset), {freq: 2}),
    stints: fc.array(fc.tuple(offset, length), {minLength: 2, maxLength: 5}),
    daysLater: fc.constantFrom(-1, 0, 10, 27, 28),
  });
  fc.assert(
    fc.property(scenario, ({home: [basis, date], trip, stints, daysLater}) => {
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
      const entries = stints.map(([from, ms], index) => ({
        id: `entry ${index}`,
        taskId: `task ${index}`,
        start: origin + from,
        end: origin + from + ms,
      }));
      const tasks = entries.map(({taskId, end}) =>
        fact(taskId, {completedAt: end}),
      );
      const minutes = entries.flatMap(({start, end}) =>
        Array.from(
          {length: Math.floor(end / MINUTE) - Math.floor(start / MINUTE)},
          (_, minute) => read(start + minute * MINUTE),
        ),
      );

      const period = periodAt(shift(date, daysLater), 4, 0);
      const facts = {tasks, entries, placePeriod};
      const ledger = ledgerOf(period, origin + 60 * DAY, facts);
      const report = buildReport(ledger, period, 1);
      expectSame(ledger, report, 'minutes', minutes);
      const ticks = tasks.map(task => read(task.completedAt));
      expectSame(ledger, report, 'done', ticks);
    }),
    {numRuns: 60},
  );
});
