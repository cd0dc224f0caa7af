import {isJoined} from '../../domain/access';
import {
  endSeries,
  ownDaysAfter,
  type OwnDays,
} from '../../domain/series/endSeries';
import {occurrenceId} from '../../domain/series/recurrence';
import {
  changesSchedule,
  saveAsLast,
  saveFollowing,
  saveOne,
  takesPlaceOf,
} from '../../domain/series/saveChanges';
import {
  dropTask,
  isSettled,
  type Edit,
  type TimedView,
} from '../../domain/series/series';
import {startSeries} from '../../domain/series/startSeries';
import {applyDraft, rebaseDraft} from '../../domain/tasks/draft';
import {deleteTask} from '../../domain/tasks/taskChanges';
import {i18n} from '../../i18n';
import type {Instant, IsoDate} from '../../model/basics';
import type {Change} from '../../model/change';
import type {TaskDraft} from '../../model/editorState';
import type {Reader} from '../../services/db/engine/reader';
import {findTask} from '../../services/db/queries/dayQueries';
import {loadEntriesOf, loadSeries} from '../../services/db/queries/taskQueries';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppState, AppThunk} from '../index';
import {
  selectAccess,
  selectAlmanac,
  selectNow,
  selectToday,
} from '../selectors';
import {showToast} from '../toast/slice';
import {stopTimerOn} from '../tracking/stopTimer';
import {write} from '../write';
import {writeIfAllowed} from '../writes/writeIfAllowed';
import {undoOf} from './editUndo';

/** Which occurrences of a series an edit reaches. */
export type Scope = 'one' | 'following';

export function editContext(state: AppState) {
  const almanac = selectAlmanac(state);
  if (!almanac) {
    throw new Error('Tasks cannot be planned without a place');
  }
  return {almanac, now: selectNow(state), today: selectToday(state)};
}

async function findTimed(read: Reader, id: string): Promise<TimedView | null> {
  const view = await findTask(read, id);
  return view && {...view, entries: await loadEntriesOf(read, [id])};
}

/** An occurrence in its series; null for a one-off task. */
async function inSeries(read: Reader, view: TimedView | null, date?: IsoDate) {
  const {seriesId, occurrenceDate: slot} = view?.task ?? {};
  if (!view || !seriesId || !slot) {
    return null;
  }
  const [since = slot] = [slot, view.task.date, date ?? slot].sort();
  return {
    opened: {...view, slot, deleted: false},
    series: await loadSeries(read, seriesId, since),
  };
}

/** Also stops the timer, if the changes delete the task that it runs on. */
async function withStoppedTimer(read: Reader, changes: Change[], at: Instant) {
  const deleted = changes
    .filter(({kind, set}) => kind === 'task' && set.deleted)
    .map(change => change.id);
  const running = (await loadEntriesOf(read, deleted)).find(
    entry => entry.end === null,
  );
  return running
    ? [...changes, ...(await stopTimerOn(read, running.taskId, at))]
    : changes;
}

async function saveAlone(read: Reader, edit: Edit): Promise<Change[]> {
  const {seriesId, date} = edit.after;
  const resident =
    seriesId && date !== edit.view?.task.date && !edit.after.later
      ? await findTask(read, occurrenceId(seriesId, date))
      : null;
  return resident && takesPlaceOf(edit.after, resident)
    ? [...saveOne(edit), ...deleteTask(resident)]
    : saveOne(edit);
}

async function leavesJoinedProject(
  read: Reader,
  state: AppState,
  {view, after}: Edit,
) {
  const id = view?.task.projectId;
  const left = id && id !== after.projectId && (await read.find('project', id));
  return left ? isJoined(left, selectAccess(state)) : false;
}

export interface SaveRequest {
  /** A new task's id is chosen beforehand, so saving twice makes one task. */
  id: string;
  draft: TaskDraft;
  /** The draft as the editor opened it. What is unchanged is not written. */
  opened: TaskDraft;
  scope: Scope;
  ownDays?: OwnDays;
}

export const saveTask =
  ({
    id,
    draft: typed,
    opened,
    scope,
    ownDays = 'keep',
  }: SaveRequest): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {newId, now}) => {
    let undo: Change[] | undefined;

    async function changesFor(read: Reader, edit: Edit) {
      const {view, draft} = edit;
      if (!view?.task.seriesId) {
        return draft.repeat ? startSeries(edit, draft.repeat) : saveOne(edit);
      }
      const reachesSeries =
        scope === 'following' || changesSchedule(draft, opened);
      const found = reachesSeries && (await inSeries(read, view, draft.date));
      if (!found) {
        return saveAlone(read, edit);
      }
      if (draft.repeat || !opened.repeat) {
        return saveFollowing(edit, found.opened, found.series);
      }
      const ending = saveAsLast(edit, found.opened, found.series, ownDays);
      const changes = await withStoppedTimer(read, ending, now());
      undo = await undoOf(read, changes);
      return changes;
    }

    const outcome = await dispatch(
      writeIfAllowed(async read => {
        const state = getState();
        const context = editContext(state);
        const view = await findTimed(read, id);
        const draft = view ? rebaseDraft(typed, opened, view) : typed;
        const original = view?.task ?? {id, createdAt: now()};
        const edit = {
          view,
          after: applyDraft(original, draft, context),
          draft,
          opened,
          now: now(),
          today: context.today,
          hijriShift: state.settings.hijriShift,
          newId,
        };
        return (
          !(await leavesJoinedProject(read, state, edit)) &&
          holdLivedTime(read, state, await changesFor(read, edit))
        );
      }),
    );
    if (outcome === 'refused') {
      dispatch(showToast({text: i18n.t('editor.ownerOnly'), isError: true}));
    } else if (outcome === 'saved' && undo) {
      dispatch(showToast({text: i18n.t('editor.seriesEnded'), undo}));
    }
    return outcome === 'saved';
  };

/** The days that ending a series at this occurrence has to ask about. */
export const findOwnDays =
  (id: string): AppThunk<Promise<ReturnType<typeof ownDaysAfter>>> =>
  (_dispatch, _getState, {repository}) =>
    repository.read(async read => {
      const found = await inSeries(read, await findTimed(read, id));
      return found ? ownDaysAfter(found.series, found.opened.task) : [];
    });

/** Deletes a task, or its series from there on, and offers to undo that. */
export const removeTask =
  (
    id: string,
    scope: Scope,
    ownDays: OwnDays = 'keep',
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState, {now}) =>
    dispatch(
      write(async read => {
        const view = await findTimed(read, id);
        if (!view) {
          return [];
        }
        const found = scope === 'following' && (await inSeries(read, view));
        const deletions = found
          ? [
              ...endSeries(found.series, view.task, ownDays),
              ...(view.stored && !isSettled(view) ? dropTask(view) : []),
            ]
          : dropTask(view);
        const changes = await withStoppedTimer(read, deletions, now());
        const text = i18n.t(found ? 'editor.seriesEnded' : 'task.deleted');
        dispatch(showToast({text, undo: await undoOf(read, changes)}));
        return holdLivedTime(read, getState(), changes);
      }),
    );
