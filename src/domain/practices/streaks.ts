import type {Instant, IsoDate} from '../../model/basics';
import type {Rows} from '../../model/entities';
import {BADGE_THRESHOLDS, type Badge} from '../../model/worship';
import {addDays, dateRange} from '../time/dates';
import {firstOpenDate, isExcused, isKept, type LogRows} from './days';

/** Counts kept days from `to` back to `from`, until a missed one breaks it. */
export function countBack(
  kept: ReadonlySet<IsoDate>,
  pauses: Rows<'pause'>,
  from: IsoDate,
  to: IsoDate,
): {count: number; broken: boolean} {
  let count = 0;
  for (let date = to; date >= from; date = addDays(date, -1)) {
    if (kept.has(date)) {
      count += 1;
    } else if (!isExcused(pauses, date)) {
      return {count, broken: true};
    }
  }
  return {count, broken: false};
}

/** The last day that the user can no longer change. */
export const lastSettledDate = (today: IsoDate) =>
  addDays(firstOpenDate(today), -1);

/** A practice's history, with all before the open days reduced to a number. */
export interface RecentHistory {
  practiceId: string;
  today: IsoDate;
  /** The pauses, and the logs from `firstOpenDate` on. */
  rows: LogRows;
  /** The streak at the end of `lastSettledDate`. */
  settled: number;
}

function streaksOf({practiceId, today, rows, settled}: RecentHistory) {
  const kept = new Set(
    rows.practiceLog
      .filter(log => log.practiceId === practiceId)
      .filter(log => !log.deleted && isKept(log.state))
      .map(log => log.date),
  );
  const until = (date: IsoDate) => {
    const {count, broken} = countBack(kept, rows, firstOpenDate(today), date);
    return broken ? count : count + settled;
  };
  return {kept, until};
}

/** Counts back from today if it is logged, else from yesterday. */
export function currentStreak(history: RecentHistory): number {
  const {kept, until} = streaksOf(history);
  const {today} = history;
  return until(kept.has(today) ? today : addDays(today, -1));
}

/** The streak that ended only because yesterday was missed, or 0. */
export function streakAtStake(history: RecentHistory): number {
  const {kept, until} = streaksOf(history);
  const yesterday = addDays(history.today, -1);
  const missed = !kept.has(yesterday) && !isExcused(history.rows, yesterday);
  return missed ? until(addDays(yesterday, -1)) : 0;
}

/** Making up a day can complete a streak that a later miss has ended. */
export function badgesReached(history: RecentHistory, now: Instant): Badge[] {
  const {practiceId, today} = history;
  const {until} = streaksOf(history);
  const longest = Math.max(
    ...dateRange(lastSettledDate(today), today).map(until),
  );
  return BADGE_THRESHOLDS.filter(threshold => threshold <= longest).map(
    threshold => ({
      id: `${practiceId}/${threshold}`,
      practiceId,
      threshold,
      earnedAt: now,
    }),
  );
}
