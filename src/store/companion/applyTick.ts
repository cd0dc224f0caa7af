import {
  isOvertaken,
  readTick,
  rememberTick,
} from '../../domain/companion/ticks';
import {prayerLogId} from '../../domain/schedule/planDays';
import type {Instant} from '../../model/basics';
import type {Change} from '../../model/change';
import type {Tick} from '../../model/companion';
import {loadTickIds, storeTickIds} from '../../services/companion/tickLedger';
import {findTask} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
import type {AppThunk} from '../index';
import {prayerMarkChange} from '../day/prayerLog';
import {selectUserId} from '../selectors';
import {finishTask} from '../tasks/status';

async function changesFor(
  read: Reader,
  tick: Tick,
  now: Instant,
  userId: string | null,
): Promise<Change[]> {
  if (tick.kind === 'prayer') {
    const id = prayerLogId(tick.date, tick.target);
    const [log] = await read.storedByIds('prayerLog', [id]);
    const marked = log && !log.row.deleted && log.row.status !== 'unset';
    return marked || isOvertaken(tick, log?.stamps)
      ? []
      : [prayerMarkChange(tick.date, tick.target, 'onTime')];
  }
  const [stored] = await read.storedByIds('task', [tick.target]);
  const view = await findTask(read, tick.target);
  return view && !isOvertaken(tick, stored?.stamps)
    ? finishTask(read, view, Math.min(tick.at, now), userId)
    : [];
}

/**
 * Applies a tick from the watch, once however often it arrives. Gives its id,
 * or null if it cannot be read. No screen waits for it, so a failure is the
 * caller's to handle and shows no message.
 */
export const applyTick =
  (text: string): AppThunk<Promise<string | null>> =>
  async (_dispatch, getState, {repository, now}) => {
    const tick = readTick(text);
    if (!tick) {
      return null;
    }
    await repository.run(async ({read, commit}) => {
      const seen = await loadTickIds(read);
      const changes = seen.includes(tick.id)
        ? []
        : await changesFor(read, tick, now(), selectUserId(getState()));
      await commit(changes, [storeTickIds(rememberTick(seen, tick.id))]);
    });
    return tick.id;
  };
