import fc from 'fast-check';
import {PRAYERS} from '../../../model/basics';
import {createAlmanac} from '../../prayer/prayerDay';
import {MINUTE, dateRange, weekdayOf} from '../../time/dates';
import {ratePerHour} from '../figures';
import {
  batchesBehind,
  minutesOver,
  planBehind,
  prayersBehind,
  timedBehind,
  workBehind,
} from '../lists';
import {periodAt} from '../period';
import {buildReport} from '../report';
import {BERLIN, activityOf, fact} from '../testing/planner';
import {PEOPLE, perHourAwake, simulate} from '../testing/simulatedUser';
import {chanceOfExcess} from './statistics';

const period = periodAt('2027-01-06', 12, 0);
const dates = dateRange(period.from, period.to);
const almanac = createAlmanac(BERLIN);
const now = almanac(period.to).windows.isha.end - 1;
const findingsFor = (tasks, facts = {}) =>
  buildReport(activityOf(period, now, {tasks, ...facts}), period, 1).findings;

let made = 0;
/** A task that was ticked in a window, minutes apart from any other of that day. */
function tick(date, prayer, fields = {}) {
  const {adhan, end} = almanac(date).windows[prayer];
  const minutes = 5 * (1 + (made++ % 17));
  const completedAt =
    prayer === 'fajr' ? end - minutes * MINUTE : adhan + minutes * MINUTE;
  return fact(`task ${made}`, {
    date,
    anchorPrayer: prayer,
    completedAt,
    ...fields,
  });
}
const spread = (counts, days = dates) =>
  PRAYERS.flatMap((prayer, index) =>
    Array.from({length: counts[index]}, (_, at) =>
      tick(days[at % days.length], prayer),
    ),
  );
const steady = () => spread([84, 84, 84, 84, 84]);
const timed = (task, minutes) => ({
  id: task.id,
  taskId: task.id,
  start: task.completedAt - minutes * MINUTE,
  end: task.completedAt,
});

test('118, 105, 13, 2 and 6 tasks, nearly all on weekdays, name both leaders and the weekdays', () => {
  const workdays = dates.filter(date => weekdayOf(date) % 6 !== 0);
  const weekend = dates.filter(date => !workdays.includes(date));
  const tasks = [
    ...spread([118, 105, 13, 0, 0], workdays),
    ...spread([0, 0, 0, 2, 6], weekend),
  ];
  expect(findingsFor(tasks)).toMatchObject([
    {kind: 'prayers', prayers: ['fajr', 'dhuhr'], count: 223, total: 244},
    {kind: 'weekdays', weekdays: [1, 2, 3, 4, 5], count: 236, total: 244},
  ]);
});

test('a long window and a busy one are told together', () => {
  expect(findingsFor(spread([250, 150, 50, 40, 60]))).toMatchObject([
    {
      kind: 'prayers',
      prayers: ['fajr', 'dhuhr'],
      pace: {prayer: 'dhuhr', leads: true},
    },
  ]);
  expect(findingsFor(spread([300, 110, 70, 50, 60]))).toMatchObject([
    {kind: 'prayers', prayers: ['fajr'], pace: {prayer: 'dhuhr', leads: false}},
  ]);
});

test('a window that leads only by its length makes no finding', () => {
  expect(findingsFor(spread([170, 60, 70, 60, 150]))).toEqual([]);
});

test('too few tasks or days, or one burst of ticks, give nothing', () => {
  expect(findingsFor(spread([0, 0, 19, 0, 0]))).toEqual([]);
  expect(findingsFor(spread([0, 0, 20, 0, 0]))).toHaveLength(1);
  expect(findingsFor(spread([0, 0, 60, 0, 0], dates.slice(0, 6)))).toEqual([]);
  expect(
    findingsFor([...steady(), ...spread([0, 0, 100, 0, 0], [dates[9]])]),
  ).toEqual([]);
});

test('a slipping window comes with those that do better', () => {
  const tasks = dates.flatMap(date => [
    tick(date, 'dhuhr'),
    tick(date, 'maghrib', {anchorPrayer: 'asr'}),
  ]);
  expect(findingsFor(tasks)[0]).toEqual({
    kind: 'slip',
    prayer: 'asr',
    count: 84,
    total: 84,
    better: ['dhuhr'],
  });
});

test('meetings that nobody ticks are no slipping plans', () => {
  const meetings = dates.map(date =>
    fact(date, {date, anchorMode: 'fixed', fixedTime: '09:00'}),
  );
  expect(findingsFor([...steady(), ...meetings])).toEqual([]);
});

test('tasks that take longer than planned are named, shorter ones not', () => {
  const tasks = steady();
  const taking = minutes => ({
    entries: tasks.slice(0, 12).map(task => timed(task, minutes)),
  });
  expect(findingsFor(tasks, taking(45))).toEqual([
    {kind: 'overrun', count: 12, total: 12},
  ]);
  expect(findingsFor(tasks, taking(32))).toEqual([]);
  expect(findingsFor(tasks, taking(10))).toEqual([]);
});

test('a series is named only while it runs and is planned too short', () => {
  const tasks = dates
    .slice(0, 6)
    .map(date => tick(date, 'asr', {seriesId: 's'}));
  const entries = tasks.map(task => timed(task, 49));
  const rule = {
    seriesId: 's',
    title: 'Report',
    date: dates[0],
    untilDate: null,
    durationMin: 30,
  };
  const under = (...rules) => findingsFor(tasks, {entries, rules});
  expect(under(rule)).toMatchObject([
    {kind: 'longSeries', plannedMin: 30, usualMin: 50, count: 6},
  ]);
  const ended = {...rule, untilDate: period.to};
  expect(under(ended)).toEqual([]);
  expect(under(ended, {...rule, date: '2027-01-07', durationMin: 50})).toEqual(
    [],
  );
});

test('Fisher’s test gives the tea-tasting lady’s chances', () => {
  expect(
    chanceOfExcess({count: 4, total: 4}, {count: 0, total: 4}),
  ).toBeCloseTo(1 / 70, 10);
  expect(
    chanceOfExcess({count: 3, total: 4}, {count: 1, total: 4}),
  ).toBeCloseTo(17 / 70, 10);
});

/** The lines of the list that a finding opens: those that it counts, and all. */
function linesOf({activity}, finding) {
  const count = (all, counts) => [all.filter(counts).length, all.length];
  switch (finding.kind) {
    case 'prayers':
    case 'weekdays':
      return [
        workBehind(activity, 'done', finding).length,
        activity.done.length,
      ];
    case 'batch':
      return [batchesBehind(activity).length, activity.done.length];
    case 'slip':
      return count(planBehind(activity, finding.prayer), each =>
        /later|open/.test(each.outcome),
      );
    case 'clash':
      return count(
        prayersBehind(activity, finding.prayer).filter(each =>
          /late|missed/.test(each.status),
        ),
        each => each.across,
      );
    default:
      return count(
        timedBehind(activity, finding.seriesId),
        each => minutesOver(each) > 0,
      );
  }
}

test('a finding’s numbers are those of its list, and no chart contradicts it', () => {
  const factors = length =>
    fc.array(fc.constantFrom(0.3, 1, 1, 3), {
      minLength: length,
      maxLength: length,
    });
  const pattern = fc.record({
    windows: factors(5).map(perHourAwake),
    weekdays: factors(7),
    slips: factors(5).map(each => each.map(factor => factor / 4)),
    pace: fc.constantFrom(1, 1.6),
    seriesPace: fc.constant(1.8),
    lateInMeeting: fc.constant(0.8),
  });
  const kinds = new Set();
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(PEOPLE)),
      fc.nat(1000),
      pattern,
      (...user) => {
        const {report} = simulate(...user);
        for (const finding of report.findings) {
          kinds.add(finding.kind);
          expect(linesOf(report, finding)).toEqual([
            finding.count,
            finding.total,
          ]);
        }
        const leading = report.findings.find(each => each.kind === 'prayers');
        if (leading) {
          const ranked = valueOf =>
            [...PRAYERS].sort((a, b) => valueOf(b) - valueOf(a));
          const tallest = ranked(prayer => report.done.byPrayer[prayer]);
          const [fastest] = ranked(
            prayer => ratePerHour(report, 'done', prayer) ?? 0,
          );
          expect(tallest.slice(0, leading.prayers.length).sort()).toEqual(
            [...leading.prayers].sort(),
          );
          expect(
            leading.pace ? [leading.pace.prayer] : leading.prayers,
          ).toContain(fastest);
        }
      },
    ),
    {numRuns: 40},
  );
  expect(kinds.size).toBe(7);
});
