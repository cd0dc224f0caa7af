import {perPrayer, type PerPrayer} from '../../model/basics';
import type {Piece} from './work';

/** One metric of one period, cut four ways. Weekdays count from Sunday. */
export interface Tally {
  total: number;
  byPrayer: PerPrayer<number>;
  byWeekday: number[];
  byHour: number[];
  byPrayerAndWeekday: PerPrayer<number[]>;
}

const zeros = (length: number) => Array<number>(length).fill(0);

export function tallyOf(
  pieces: readonly Pick<Piece, 'segment' | 'amount'>[],
): Tally {
  const byPrayerAndWeekday = perPrayer(() => zeros(7));
  const byHour = zeros(24);
  for (const {segment, amount} of pieces) {
    const {prayer, weekday, hour} = segment;
    const cells = byPrayerAndWeekday[prayer];
    cells[weekday] = (cells[weekday] ?? 0) + amount;
    byHour[hour] = (byHour[hour] ?? 0) + amount;
  }
  const rows = Object.values(byPrayerAndWeekday);
  return {
    total: sumOf(byHour),
    byPrayer: perPrayer(prayer => sumOf(byPrayerAndWeekday[prayer])),
    byWeekday: zeros(7).map((_, weekday) =>
      sumOf(rows.map(row => row[weekday] ?? 0)),
    ),
    byHour,
    byPrayerAndWeekday,
  };
}

/** Stands for a project's id where a task has none. */
export const NO_PROJECT = 'none';

/** The amounts by project, the largest first. */
export function byProject(pieces: readonly Piece[]) {
  const sums = new Map<string, number>();
  for (const {task, amount} of pieces) {
    const id = task.projectId ?? NO_PROJECT;
    sums.set(id, (sums.get(id) ?? 0) + amount);
  }
  return [...sums]
    .map(([project, amount]) => ({project, amount}))
    .sort((a, b) => b.amount - a.amount);
}

export const sumOf = (values: readonly number[]) =>
  values.reduce((sum, value) => sum + value, 0);

/** The upper of the two middle values where the count is even. */
export function medianOf(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** The index of the one highest value, or null for a tie or for nothing. */
export function leaderOf(values: readonly number[]): number | null {
  const top = Math.max(0, ...values);
  const index = values.indexOf(top);
  return top > 0 && index === values.lastIndexOf(top) ? index : null;
}
