import {
  isOvertaken,
  readTick,
  rememberTick,
} from '../../domain/companion/ticks';
import {prayerLogId} from '../../domain/schedule/planDays';
import type {Tick} from '../../model/companion';
import {loadTickIds, storeTickIds} from '../../services/companion/tickLedger';
import type {Reader} from '../../services/db/engine/reader';
import {selectPlannerId} from '../background/selectPlanSources';
import {tickOff} from '../background/tickables';
import type {AppThunk} from '../index';

async function stampsOf(read: Reader, {kind, target, date}: Tick) {
  const [stored] = await (kind === 'prayer'
    ? read.storedByIds('prayerLog', [prayerLogId(date, target)])
    : read.storedByIds('task', [target]));
  return stored?.stamps;
}

/**
 * Applies a tick from the watch, once however often it arrives. Gives its id,
 * or null if it cannot be read or waits for another planner. No screen waits
 * for it, so a failure is the caller's to handle and shows no message.
 */
export const applyTick =
  (text: string): AppThunk<Promise<string | null>> =>
  (_dispatch, getState, {repository, now}) =>
    repository.run(async ({read, commit}) => {
      const tick = readTick(text);
      const open = selectPlannerId(getState());
      if (!tick || (tick.planner ?? open) !== open) {
        return null;
      }
      const seen = await loadTickIds(read);
      const changes =
        seen.includes(tick.id) || isOvertaken(tick, await stampsOf(read, tick))
          ? []
          : await tickOff(read, getState(), tick, Math.min(tick.at, now()));
      await commit(changes, [storeTickIds(rememberTick(seen, tick.id))]);
      return tick.id;
    });
