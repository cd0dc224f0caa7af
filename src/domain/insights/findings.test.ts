import {PRAYERS} from '../../model/basics';
import {createAlmanac} from '../prayer/prayerDay';
import {createDice} from '../sample/random';
import {HOUR, MINUTE, dateRange, weekdayOf} from '../time/dates';
import {instantOf} from '../time/zones';
import {periodAt} from './period';
import {buildReport} from './report';
import {BERLIN, fact, ledgerOf} from './testing/planner';

const period = periodAt('2027-01-06', 4, 0);
const dates = dateRange(period.from, period.to);
const almanac = createAlmanac(BERLIN);
const now = almanac(period.to).windows.isha.end - 1;
const findingsFor = (tasks, entries = []) =>
  buildReport(ledgerOf(period, now, {tasks, entries}), period, 1).findings;

let made = 0;
/** A task that was ticked ten minutes into a window. */
const tick = (date, prayer, anchorPrayer = prayer) =>
  fact(`task ${made++}`, {
    date,
    anchorPrayer,
    completedAt: almanac(date).windows[prayer].adhan + 10 * MINUTE,
  });
const times = (count, make) => Array.from({length: count}, make);
const steady = () => dates.flatMap(date => PRAYERS.map(p => tick(date, p)));
const timed = (task, minutes) => ({
  id: task.id,
  taskId: task.id,
  start: task.completedAt - minutes * MINUTE,
  end: task.completedAt,
});

test('a clear lead is named with its numbers', () => {
  const extra = dates.flatMap(date => times(2, () => tick(date, 'fajr')));
  expect(findingsFor([...steady(), ...extra])).toEqual([
    {kind: 'prayer', prayer: 'fajr', count: 84, total: 196},
  ]);
  const fridays = steady().filter(task => weekdayOf(task.date) === 5);
  const more = [...fridays, ...fridays].map(t => tick(t.date, t.anchorPrayer));
  expect(findingsFor([...steady(), ...more])).toEqual([
    {kind: 'weekday', weekday: 5, count: 60, total: 180},
  ]);
});

test('a window whose plans slip is named', () => {
  const tasks = dates.flatMap(date => [
    tick(date, 'dhuhr'),
    tick(date, 'maghrib', 'asr'),
  ]);
  expect(findingsFor(tasks)).toEqual([
    {kind: 'slip', prayer: 'asr', count: 0, total: 28, othersPercent: 100},
  ]);
});

test('tasks that take longer than planned are named, shorter ones not', () => {
  const tasks = steady();
  const taking = minutes => tasks.slice(0, 12).map(t => timed(t, minutes));
  expect(findingsFor(tasks, taking(45))).toEqual([
    {kind: 'overrun', total: 12, plannedMin: 360, trackedMin: 540},
  ]);
  expect(findingsFor(tasks, taking(32))).toEqual([]);
  expect(findingsFor(tasks, taking(10))).toEqual([]);
});

test('too few tasks or days, or one burst of ticks, give nothing', () => {
  const over = (days, each) =>
    dates.slice(0, days).flatMap(date => times(each, () => tick(date, 'asr')));
  expect(findingsFor(over(19, 1))).toEqual([]);
  expect(findingsFor(over(20, 1))).toHaveLength(1);
  expect(findingsFor(over(6, 10))).toEqual([]);
  expect(findingsFor([...steady(), ...over(1, 100)])).toEqual([]);
});

const EVEN = {
  'around the clock': (dice, date) => {
    const {fajr, isha} = almanac(date).windows;
    return dice.between(fajr.adhan, isha.end);
  },
  'over the waking hours': (dice, date) =>
    instantOf(date, '07:00', 'Europe/Berlin') + dice.between(0, 16 * HOUR),
  'over the five windows': (dice, date) => {
    const {adhan, end} = almanac(date).windows[dice.pick(PRAYERS)];
    return dice.between(adhan, end);
  },
};

test.each(Object.keys(EVEN))('ticks spread %s seldom give a finding', way => {
  const dice = createDice(7);
  const runs = times(90, (_, run) => {
    const tasks = times([25, 100, 400][run % 3], (__, index) => {
      const date = dice.pick(dates);
      const completedAt = Math.floor(EVEN[way](dice, date));
      const {windows} = almanac(date);
      const anchorPrayer = PRAYERS.find(p => completedAt < windows[p].end);
      // Plans are kept equally often in every window.
      return dice.chance(0.7)
        ? fact(`${index}`, {date, anchorPrayer, completedAt})
        : fact(`${index}`, {date, anchorPrayer});
    });
    const entries = tasks
      .filter(task => task.completedAt)
      .map(task => timed(task, Math.round(dice.between(10, 50))));
    return findingsFor(tasks, entries).length;
  });
  expect(runs.filter(Boolean).length / runs.length).toBeLessThan(0.05);
});
