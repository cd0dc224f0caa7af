import {PRAYERS, type IsoDate} from '../../model/basics';
import type {Task} from '../../model/task';
import {occursOn, type TaskView} from '../series/recurrence';
import {addDays} from '../time/dates';

/**
 * The date by which a rule shows in a list: its next one that has no row of
 * its own or, once the rule has ended, its last such date.
 */
export function standInDate(
  rule: Task,
  storedDates: ReadonlySet<IsoDate>,
  today: IsoDate,
): IsoDate | null {
  const {date: first, untilDate: last} = rule;
  const ended = last !== null && last < today;
  let date = ended ? last : first > today ? first : today;
  while (date >= first && (last === null || date <= last)) {
    if (occursOn(rule, date) && !storedDates.has(date)) {
      return date;
    }
    date = addDays(date, ended ? -1 : 1);
  }
  return null;
}

const whenOf = ({task}: TaskView) =>
  `${task.date}${PRAYERS.indexOf(task.anchorPrayer)}`;

const soonestFirst = (a: TaskView, b: TaskView) =>
  Number(whenOf(a) > whenOf(b)) - Number(whenOf(a) < whenOf(b));

/**
 * Open tasks, soonest first, then the finished ones as they were given. A
 * series' stand-in gives way to a nearer occurrence with the same title.
 */
export function arrangeResults(
  views: readonly TaskView[],
  today: IsoDate,
): TaskView[] {
  const open = views
    .filter(view => view.task.status === 'open')
    .sort(soonestFirst);
  const givesWay = ({task, stored}: TaskView, index: number) =>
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
