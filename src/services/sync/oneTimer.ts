import {stampOf} from '../../domain/stamps';
import {isForgotten} from '../../domain/tracking/entries';
import {withDirty} from '../db/engine/tables';
import type {RowBatch} from './rowBatch';

/** Of timers that were started on different devices, each stops the one before. */
export async function keepOneTimer(batch: RowBatch) {
  const running = await batch.select(
    'timeEntry',
    '"end" IS NULL AND deleted = 0',
    [],
    row => row.end === null && !row.deleted,
  );
  running.sort(
    (a, b) => a.row.start - b.row.start || (a.row.id < b.row.id ? -1 : 1),
  );
  running.forEach((stored, at) => {
    const {row, stamps} = stored;
    const end = running[at + 1]?.row.start;
    if (end !== undefined && !isForgotten(row, end)) {
      batch.set('timeEntry', {
        ...stored,
        row: {...row, end},
        // The lowest stamp that counts, so an end that the user gave outranks it.
        stamps: {...stamps, end: stampOf(stamps, 'end') + 1},
        dirty: withDirty(stored, ['end']),
      });
    }
  });
}
