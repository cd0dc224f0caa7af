import {differences} from '../../domain/fields';
import {dayAt} from '../../domain/prayer/prayerDay';
import {changeTask} from '../../domain/tasks/taskChanges';
import {
  entryProblem,
  forgottenAfter,
  isForgotten,
  type EntryProblem,
} from '../../domain/tracking/entries';
import {i18n} from '../../i18n';
import type {Instant} from '../../model/basics';
import {create, patch, remove, type Change} from '../../model/change';
import type {TimeEntry} from '../../model/timeEntry';
import {findTask} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
import {
  loadEntries,
  loadUnended,
  type TitledEntry,
} from '../../services/db/queries/timeQueries';
import type {AppState, AppThunk} from '../index';
import {selectAlmanac} from '../selectors';
import {hideToast, showToast} from '../toast/slice';
import {write} from '../write';
import {stopTimerOn} from './stopTimer';

/** An occurrence gets its row before an entry refers to it. Null if it is gone. */
async function storeTask(
  read: Reader,
  taskId: string,
): Promise<Change[] | null> {
  const view = await findTask(read, taskId);
  return view && changeTask(view, {});
}

function sleepsAround(state: AppState, instant: Instant) {
  const almanac = selectAlmanac(state);
  return almanac ? dayAt(almanac, instant).sleep : [];
}

/** Starts the timer on a task, and stops it on any other. */
export const startTimer =
  (taskId: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {now, newId}) =>
    dispatch(
      write(async read => {
        const start = now();
        const task = await storeTask(read, taskId);
        const running = (await loadUnended(read)).some(
          entry => entry.taskId === taskId && !isForgotten(entry, start),
        );
        if (!task || running) {
          return [];
        }
        // An undo that is still on offer might resume a second timer.
        dispatch(hideToast());
        return [
          ...(await stopTimerOn(read, null, start)),
          ...task,
          create('timeEntry', {
            id: newId(),
            taskId,
            start,
            end: null,
            keptTitle: null,
            forgottenAt: forgottenAfter(start, sleepsAround(getState(), start)),
          }),
        ];
      }),
    );

export const stopTimer =
  (taskId: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {now}) =>
    dispatch(write(read => stopTimerOn(read, taskId, now())));

export type EntryRefusal = EntryProblem<TitledEntry> | {kind: 'noTask'};

/** What the user can say of an entry. */
export type EntryFields = Pick<TimeEntry, 'id' | 'taskId' | 'start' | 'end'>;

/** Adds or corrects an entry. True once it is stored, or else why it is not. */
export const saveEntry =
  ({
    id,
    taskId,
    start,
    end,
  }: EntryFields): AppThunk<Promise<boolean | EntryRefusal>> =>
  async (dispatch, getState, {now}) => {
    let refusal = null as EntryRefusal | null;
    const saved = await dispatch(
      write(async read => {
        const stored = await read.find('timeEntry', id);
        const sameTask = stored?.taskId === taskId;
        // An entry whose task is gone can still be corrected.
        const task = sameTask ? [] : await storeTask(read, taskId);
        const entry = {
          id,
          taskId,
          start,
          end,
          keptTitle: sameTask ? stored.keptTitle : null,
          forgottenAt:
            end === null
              ? forgottenAfter(start, sleepsAround(getState(), start))
              : null,
        };
        const near = await loadEntries(read, {start, end: end ?? now()});
        const others = near.filter(each => each.id !== id);
        refusal = task ? entryProblem(entry, others, now()) : {kind: 'noTask'};
        if (!task || refusal) {
          return [];
        }
        return [
          ...task,
          stored
            ? patch('timeEntry', id, differences<TimeEntry>(stored, entry))
            : create('timeEntry', entry),
        ];
      }),
    );
    return refusal ?? saved;
  };

/** Undo is offered for an ended entry only, as another timer may run by then. */
export const removeEntry =
  ({id, end}: EntryFields): AppThunk<Promise<void>> =>
  async dispatch => {
    if (await dispatch(write([remove('timeEntry', id)]))) {
      const undo =
        end === null ? undefined : [patch('timeEntry', id, {deleted: false})];
      dispatch(showToast({text: i18n.t('time.deleted'), undo}));
    }
  };
