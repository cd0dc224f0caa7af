import {differences} from '../../domain/fields';
import {changeTask} from '../../domain/tasks/taskChanges';
import {
  entryProblem,
  isForgotten,
  type EntryProblem,
} from '../../domain/tracking/entries';
import {i18n} from '../../i18n';
import {create, patch, remove, type Change} from '../../model/change';
import type {TimeEntry} from '../../model/timeEntry';
import {findTask} from '../../services/db/queries/dayQueries';
import type {Reader} from '../../services/db/engine/reader';
import {
  loadEntries,
  loadUnended,
  type TitledEntry,
} from '../../services/db/queries/timeQueries';
import type {AppThunk} from '../index';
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

/** Starts the timer on a task, and stops it on any other. */
export const startTimer =
  (taskId: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {now, newId}) =>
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
            forgottenAt: null,
          }),
        ];
      }),
    );

export const stopTimer =
  (taskId: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {now}) =>
    dispatch(write(read => stopTimerOn(read, taskId, now())));

export type EntryRefusal = EntryProblem<TitledEntry> | {kind: 'noTask'};

/** Adds or corrects an entry. True once it is stored, or else why it is not. */
export const saveEntry =
  (entry: TimeEntry): AppThunk<Promise<boolean | EntryRefusal>> =>
  async (dispatch, _getState, {now}) => {
    let refusal = null as EntryRefusal | null;
    const saved = await dispatch(
      write(async read => {
        const task = await storeTask(read, entry.taskId);
        const near = await loadEntries(read, {
          start: entry.start,
          end: entry.end ?? now(),
        });
        const others = near.filter(each => each.id !== entry.id);
        refusal = task ? entryProblem(entry, others, now()) : {kind: 'noTask'};
        if (!task || refusal) {
          return [];
        }
        const stored = await read.find('timeEntry', entry.id);
        return [
          ...task,
          stored
            ? patch(
                'timeEntry',
                entry.id,
                differences<TimeEntry>(stored, entry),
              )
            : create('timeEntry', entry),
        ];
      }),
    );
    return refusal ?? saved;
  };

/** Undo is offered for an ended entry only, as another timer may run by then. */
export const removeEntry =
  ({id, end}: TimeEntry): AppThunk<Promise<void>> =>
  async dispatch => {
    if (await dispatch(write([remove('timeEntry', id)]))) {
      const undo =
        end === null ? undefined : [patch('timeEntry', id, {deleted: false})];
      dispatch(showToast({text: i18n.t('time.deleted'), undo}));
    }
  };
