import type {LogRows} from '../../../domain/practices/days';
import {countBack} from '../../../domain/practices/streaks';
import {addDays} from '../../../domain/time/dates';
import {FIRST_DATE, LAST_DATE, type IsoDate} from '../../../model/basics';
import type {Practice} from '../../../model/worship';
import type {Reader} from '../engine/reader';

const FIRST_STRETCH_DAYS = 64;

/** One practice's logs between two dates, and the pauses that touch them. */
export async function loadLogRows(
  read: Reader,
  practiceId: string,
  from: IsoDate,
  to: IsoDate,
): Promise<LogRows> {
  const [practiceLog, pause] = await Promise.all([
    read.select(
      'practiceLog',
      'WHERE practiceId = ? AND date BETWEEN ? AND ?',
      [practiceId, from, to],
    ),
    loadPauses(read, from, to),
  ]);
  return {practiceLog, pause};
}

export const loadAllLogRows = (read: Reader, practiceId: string) =>
  loadLogRows(read, practiceId, FIRST_DATE, LAST_DATE);

export const loadBadges = (read: Reader, practiceId: string) =>
  read.select('badge', 'WHERE practiceId = ? AND deleted = 0', [practiceId]);

const loadPauses = (read: Reader, from: IsoDate, to: IsoDate) =>
  read.select(
    'pause',
    'WHERE deleted = 0 AND startDate <= ? AND (endDate IS NULL OR endDate >= ?)',
    [to, from],
  );

export async function loadRunningPauses(read: Reader) {
  const clause = 'WHERE deleted = 0 AND endDate IS NULL ORDER BY startDate';
  return {pause: await read.select('pause', clause)};
}

/** The streak at the end of a day. It reads back only as far as the break. */
export async function loadStreakUntil(
  read: Reader,
  practice: Practice,
  to: IsoDate,
  days = FIRST_STRETCH_DAYS,
): Promise<number> {
  const from = addDays(to, 1 - days);
  // One text crosses the native bridge much faster than a row for each day.
  const [[found], pause] = await Promise.all([
    read.query(
      `SELECT group_concat(date) AS dates FROM practiceLog
        WHERE practiceId = ? AND date BETWEEN ? AND ?
        AND deleted = 0 AND state <> 'missed'`,
      [practice.id, from, to],
    ),
    loadPauses(read, from, to),
  ]);
  const kept = new Set(String(found?.dates).split(','));
  const {count, broken} = countBack(
    {practice, kept, pauses: {pause}},
    from,
    to,
  );
  return broken
    ? count
    : count +
        (await loadStreakUntil(read, practice, addDays(from, -1), days * 4));
}

/** The latest reviews before a date that have any text. */
export const loadReviewsBefore = (read: Reader, date: IsoDate, limit: number) =>
  read.select(
    'dayReview',
    `WHERE date < ? AND deleted = 0 AND (grateful <> '' OR "plan" <> '')
      ORDER BY date DESC LIMIT ${limit}`,
    [date],
  );
