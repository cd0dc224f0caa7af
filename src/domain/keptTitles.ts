import type {StampedRow} from '../model/entities';
import {ERASED} from '../model/texts';
import {nextStamp, stampOf} from './stamps';

/**
 * Tracked time outlives its task. Gives those of the entries whose task is
 * deleted or out of reach and that have yet to take its title, with that title.
 */
export function withKeptTitles<Entry extends StampedRow<'timeEntry'>>(
  entries: readonly Entry[],
  tasks: readonly StampedRow<'task'>[],
): Entry[] {
  const titles = new Map(
    tasks
      .filter(({row}) => row.deleted)
      .filter(
        ({row, stamps}) => row.title !== ERASED || stampOf(stamps, 'title'),
      )
      .map(({row}) => [row.id, row.title]),
  );
  return entries.flatMap(entry => {
    const {row, stamps} = entry;
    const keptTitle = titles.get(row.taskId);
    if (row.deleted || !keptTitle || keptTitle === row.keptTitle) {
      return [];
    }
    return {
      ...entry,
      row: {...row, keptTitle},
      stamps: {...stamps, keptTitle: nextStamp(stamps, 0)},
    };
  });
}
