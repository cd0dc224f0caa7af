import type {Instant} from '../../model/basics';
import {patch, type Change} from '../../model/change';
import type {Reader} from '../../services/db/reader';

/** The changes that stop a timer running on a task that ends at `at`. */
export async function stopTimerOn(
  read: Reader,
  taskId: string,
  at: Instant,
): Promise<Change[]> {
  const running = await read.select(
    'timeEntry',
    'WHERE taskId = ? AND "end" IS NULL AND deleted = 0',
    [taskId],
  );
  return running.map(entry =>
    patch('timeEntry', entry.id, {end: Math.max(at, entry.start)}),
  );
}
