import {lastSettledDate} from '../../domain/practices/streaks';
import type {IsoDate} from '../../model/basics';
import type {Practice} from '../../model/worship';
import type {Reader} from '../../services/db/engine/reader';
import type {
  Repository,
  WriteReport,
} from '../../services/db/engine/repository';
import {loadStreakUntil} from '../../services/db/queries/worshipQueries';

interface Remembered {
  until: IsoDate;
  streaks: Map<string, number>;
}

const remembered = new WeakMap<Repository, Remembered>();

const reaches = ({origin, rows}: WriteReport, until: IsoDate) =>
  origin === 'replaced' ||
  rows.some(
    ({kind, after: {row}}) =>
      kind === 'pause' ||
      kind === 'practice' ||
      (kind === 'practiceLog' && 'date' in row && row.date <= until),
  );

function memoryOf(repository: Repository): Remembered {
  const known = remembered.get(repository);
  if (known) {
    return known;
  }
  const memory: Remembered = {until: '', streaks: new Map()};
  repository.onWrite(report => {
    if (reaches(report, memory.until)) {
      memory.streaks.clear();
    }
  });
  remembered.set(repository, memory);
  return memory;
}

/**
 * The streak before the days that can still be logged. It is counted once a
 * day, so a tick costs the same after ten years as after ten days.
 */
export async function settledStreak(
  repository: Repository,
  read: Reader,
  practice: Practice,
  today: IsoDate,
): Promise<number> {
  const memory = memoryOf(repository);
  const until = lastSettledDate(today);
  if (memory.until !== until) {
    memory.until = until;
    memory.streaks.clear();
  }
  const streak =
    memory.streaks.get(practice.id) ??
    (await loadStreakUntil(read, practice, until));
  memory.streaks.set(practice.id, streak);
  return streak;
}
