import {PRAYERS, type IsoDate} from '../../model/basics';
import type {Task} from '../../model/task';
import {nextDate, occursOn} from '../series/recurrence';
import type {ListedTask} from '../tasks/listedTask';
import {addDays} from '../time/dates';

/**
 * The date by which a rule shows in a list: its next one that has no row of
 * its own or, once the rule has ended, its last such date.
 */
export function standInDate(
  rule: Task,
  storedDates: ReadonlySet<IsoDate>,
  today: IsoDate,
  hijriShift: number,
): IsoDate | null {
  const {date: first, untilDate: last} = rule;
  if (last !== null && last < today) {
    for (let date = last; date >= first; date = addDays(date, -1)) {
      if (occursOn(rule, date, hijriShift) && !storedDates.has(date)) {
        return date;
      }
    }
    return null;
  }
  let date = nextDate(rule, today, hijriShift);
  while (date && storedDates.has(date)) {
    date = nextDate(rule, addDays(date, 1), hijriShift);
  }
  return date;
}

const whenOf = ({task}: ListedTask) =>
  task.later ? 'later' : `${task.date}${PRAYERS.indexOf(task.anchorPrayer)}`;

const soonestFirst = (a: ListedTask, b: ListedTask) =>
  Number(whenOf(a) > whenOf(b)) - Number(whenOf(a) < whenOf(b));

/**
 * Open tasks, soonest first and those without a date last, then the finished ones as they were given. A
 * series' stand-in gives way to a nearer occurrence with the same title.
 */
export function arrangeResults(
  views: readonly ListedTask[],
  today: IsoDate,
): ListedTask[] {
  const open = views
    .filter(view => view.task.status === 'open')
    .sort(soonestFirst);
  const givesWay = ({task, stored}: ListedTask, index: number) =>
    !stored &&
    open.some(
      ({task: other}, at) =>
        other.seriesId === task.seriesId &&
        other.title === task.title &&
        (task.date < today ? at > index : at < index && other.date >= today),
    );
  return [
    ...open.filter((view, index) => !givesWay(view, index)),
    ...views.filter(view => view.task.status === 'done'),
  ];
}
