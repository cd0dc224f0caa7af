import type {IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Pause, Practice} from '../../model/worship';
import {addDays, daysBetween} from '../time/dates';
import {isPracticeDue} from './routine';

/** How many days before today can still be made up. */
export const MAKE_UP_DAYS = 7;

export type LogRows = Rows<'practiceLog' | 'pause'>;

/** `blank` is a day that was not due, or is still to come. */
export type PracticeDay =
  'done' | 'madeUp' | 'excused' | 'open' | 'missed' | 'blank';

export const practiceLogId = (practiceId: string, date: IsoDate) =>
  `${practiceId}/${date}`;

export const isKept = (state: PracticeDay | undefined) =>
  state === 'done' || state === 'madeUp';

export const firstOpenDate = (today: IsoDate) => addDays(today, -MAKE_UP_DAYS);

export function canLog(date: IsoDate, today: IsoDate): boolean {
  const age = daysBetween(date, today);
  return age >= 0 && age <= MAKE_UP_DAYS;
}

export function isExcused({pause}: Rows<'pause'>, date: IsoDate): boolean {
  return pause.some(
    ({deleted, startDate, endDate}) =>
      !deleted && startDate <= date && (endDate === null || date <= endDate),
  );
}

/** More than one is running only if two devices each started one. */
export const runningPauses = ({pause}: Rows<'pause'>) =>
  pause.filter(each => !each.deleted && each.endDate === null);

export function pauseProblem({startDate, endDate}: Pause, today: IsoDate) {
  if ((endDate ?? startDate) > today) {
    return 'inFuture';
  }
  return endDate !== null && endDate < startDate ? 'endsFirst' : null;
}

/** A day that was kept during a pause counts as kept. */
export function practiceDay(
  rows: LogRows,
  practice: Practice,
  date: IsoDate,
  today: IsoDate,
): PracticeDay {
  const id = practiceLogId(practice.id, date);
  const log = rows.practiceLog.find(each => each.id === id && !each.deleted);
  if (log && isKept(log.state)) {
    return log.state;
  }
  if (date > today || !isPracticeDue(practice, date)) {
    return 'blank';
  }
  if (isExcused(rows, date)) {
    return 'excused';
  }
  return date === today ? 'open' : 'missed';
}
