import type {Prayer} from '../../model/basics';
import type {Activity} from './activity';
import {compareWindows} from './segments';
import {NO_PROJECT} from './tally';
import type {DonePiece, Metric, Piece} from './work';

/** A bar, a cell or a finding: whichever of these are given narrow a list. */
export interface Cut {
  prayers?: readonly Prayer[];
  weekdays?: readonly number[];
  hour?: number;
  project?: string;
}

const among = <T>(value: T, values: readonly T[] | undefined) =>
  values?.includes(value) ?? true;

/**
 * What a bar or cell is made of, newest first: a line for each finished task,
 * or for each time entry with the minutes that it has in the cut.
 */
export function workBehind(activity: Activity, metric: Metric, cut: Cut) {
  const lines = new Map<object, Piece>();
  for (const piece of activity[metric]) {
    const {prayer, weekday, hour} = piece.segment;
    const project = piece.task.projectId ?? NO_PROJECT;
    if (
      among(prayer, cut.prayers) &&
      among(weekday, cut.weekdays) &&
      hour === (cut.hour ?? hour) &&
      project === (cut.project ?? project)
    ) {
      const source = piece.entry ?? piece.task;
      const line = lines.get(source);
      const merged = line && {...line, amount: line.amount + piece.amount};
      lines.set(source, merged ?? piece);
    }
  }
  return [...lines.values()].sort((a, b) => b.start - a.start);
}

/** The whole plan, or one window's without its appointments. Newest first. */
export function planBehind({commitments}: Activity, prayer?: Prayer) {
  return commitments
    .filter(each => !prayer || (each.prayer === prayer && !each.isAppointment))
    .sort((a, b) => compareWindows(b, a));
}

export const minutesOver = ({trackedMin, task}: DonePiece) =>
  trackedMin - task.durationMin;

/** The finished, timed tasks, those furthest over their duration first. */
export function timedBehind({done}: Activity, seriesId?: string) {
  return done
    .filter(({trackedMin}) => trackedMin > 0)
    .filter(({task}) => !seriesId || task.seriesId === seriesId)
    .sort((a, b) => minutesOver(b) - minutesOver(a));
}

/** The tasks whose time is known only by a late batch of ticks, newest first. */
export function batchesBehind({commitments}: Activity) {
  return commitments
    .filter(each => each.outcome === 'inBatch')
    .sort((a, b) => compareWindows(b, a));
}

/** One prayer's days, newest first. */
export function prayersBehind(
  {prayers}: Activity,
  prayer: Prayer,
  weekday?: number,
) {
  return prayers
    .filter(each => each.prayer === prayer)
    .filter(each => each.weekday === (weekday ?? each.weekday))
    .reverse();
}
