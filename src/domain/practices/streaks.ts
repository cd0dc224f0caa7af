import type {IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import type {Practice} from '../../model/worship';
import {addDays, dateRange} from '../time/dates';
import {firstOpenDate, isExcused, isKept, type LogRows} from './days';
import {isPracticeDay} from './routine';

/** What a streak is counted from. */
export interface KeptDays {
  practice: Practice;
  kept: ReadonlySet<IsoDate>;
  pauses: Rows<'pause'>;
}

/** A day off, a stopped day and an excused one end no streak. */
const breaksStreak = ({practice, kept, pauses}: KeptDays, date: IsoDate) =>
  !kept.has(date) && isPracticeDay(practice, date) && !isExcused(pauses, date);

/** Counts kept days from `to` back to `from`, until a missed one breaks it. */
export function countBack(
  days: KeptDays,
  from: IsoDate,
  to: IsoDate,
): {count: number; broken: boolean} {
  let count = 0;
  for (let date = to; date >= from; date = addDays(date, -1)) {
    if (breaksStreak(days, date)) {
      return {count, broken: true};
    }
    count += Number(days.kept.has(date));
  }
  return {count, broken: false};
}

function keptDaysOf(practice: Practice, rows: LogRows): KeptDays {
  const logs = rows.practiceLog.filter(
    log => log.practiceId === practice.id && !log.deleted && isKept(log.state),
  );
  return {practice, kept: new Set(logs.map(log => log.date)), pauses: rows};
}

/** The longest streak in these rows, which may hold all of a practice's logs. */
export function longestStreak(practice: Practice, rows: LogRows): number {
  const days = keptDaysOf(practice, rows);
  const dates = [...days.kept].sort();
  let longest = 0;
  let run = 0;
  for (const [index, date] of dates.entries()) {
    const {broken} = countBack(days, dates[index - 1] ?? date, date);
    run = broken ? 1 : run + 1;
    longest = Math.max(longest, run);
  }
  return longest;
}

/** The last day that the user can no longer change. */
export const lastSettledDate = (today: IsoDate) =>
  addDays(firstOpenDate(today), -1);

/** A practice's history, with all before the open days reduced to a number. */
export interface RecentHistory {
  practice: Practice;
  today: IsoDate;
  /** The pauses, and the logs from `firstOpenDate` on. */
  rows: LogRows;
  /** The streak at the end of `lastSettledDate`. */
  settled: number;
}

function streaksOf({practice, today, rows, settled}: RecentHistory) {
  const days = keptDaysOf(practice, rows);
  const until = (date: IsoDate) => {
    const {count, broken} = countBack(days, firstOpenDate(today), date);
    return broken ? count : count + settled;
  };
  return {days, until};
}

/** Counts back from today if it is logged, else from yesterday. */
export function currentStreak(history: RecentHistory): number {
  const {days, until} = streaksOf(history);
  const {today} = history;
  return until(days.kept.has(today) ? today : addDays(today, -1));
}

/** The streak that ended only because its last due day was missed. */
export function streakAtStake(history: RecentHistory) {
  const {days, until} = streaksOf(history);
  const {today} = history;
  const date = dateRange(firstOpenDate(today), addDays(today, -1))
    .reverse()
    .find(each => days.kept.has(each) || breaksStreak(days, each));
  const count = date && !days.kept.has(date) ? until(addDays(date, -1)) : 0;
  return date && count > 0 ? {date, count} : null;
}

/** Making up a day can complete a streak that a later miss has ended. */
export function longestRecentStreak(history: RecentHistory): number {
  const {today} = history;
  const {until} = streaksOf(history);
  return Math.max(...dateRange(lastSettledDate(today), today).map(until));
}
