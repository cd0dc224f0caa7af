import {isForgotten} from '../../domain/tracking/entries';
import type {Instant} from '../../model/basics';
import {patch, type Change} from '../../model/change';
import type {Reader} from '../../services/db/engine/reader';
import {loadUnended} from '../../services/db/queries/timeQueries';

/**
 * The changes that stop the timer at `at`, if it runs on this task, or on any
 * for null. A forgotten timer keeps waiting for its real end.
 */
export async function stopTimerOn(
  read: Reader,
  taskId: string | null,
  at: Instant,
): Promise<Change[]> {
  return (await loadUnended(read))
    .filter(
      entry =>
        entry.taskId === (taskId ?? entry.taskId) && !isForgotten(entry, at),
    )
    .map(entry =>
      patch('timeEntry', entry.id, {end: Math.max(at, entry.start)}),
    );
}

/** For an undo: lets the timer that these changes stopped run on. */
export function resumeTimer(changes: readonly Change[]): Change[] {
  return changes
    .filter(({kind, set}) => kind === 'timeEntry' && 'end' in set)
    .map(({id}) => patch('timeEntry', id, {end: null}));
}
