import {isOvertaken, readTick} from '../../domain/companion/ticks';
import {prayerLogId} from '../../domain/schedule/planDays';
import type {Instant} from '../../model/basics';
import type {Change} from '../../model/change';
import type {Tick} from '../../model/companion';
import {loadTickIds, storeTickId} from '../../services/companion/tickLedger';
import {findTask} from '../../services/db/dayQueries';
import type {Reader} from '../../services/db/reader';
import type {AppThunk} from '../index';
import {prayerMarkChange} from '../prayerLog';
import {selectUserId} from '../selectors';
import {finishTask} from '../tasks/status';
import {write} from '../write';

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
 * Applies a tick from the watch, once however often it arrives. Gives its id
 * once the watch may forget it, and null if the watch must keep it.
 */
export const applyTick =
  (text: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, {repository, now}) => {
    const tick = readTick(text);
    const saved =
      tick &&
      (await dispatch(
        write(async read =>
          (await loadTickIds(read)).includes(tick.id)
            ? []
            : changesFor(read, tick, now(), selectUserId(getState())),
        ),
      ));
    if (!saved) {
      return null;
    }
    // A kill before this line is harmless: the repeat finds its row ticked.
    await repository.run(transaction => storeTickId(transaction, tick.id));
    return tick.id;
  };
