import {ownDaysAfter, type OwnDays} from '../../domain/series/endSeries';
import {endsSeries} from '../../domain/series/saveChanges';
import type {Edit, TimedView} from '../../domain/series/series';
import {applyDraft, draftOf, rebaseDraft} from '../../domain/tasks/draft';
import {i18n} from '../../i18n';
import type {Change} from '../../model/change';
import type {TaskDraft} from '../../model/editorState';
import type {Task} from '../../model/task';
import type {Reader} from '../../services/db/engine/reader';
import {findWithSchedule} from '../../services/db/queries/taskQueries';
import {holdLivedTime} from '../day/holdLivedTime';
import type {AppState, AppThunk} from '../index';
import {
  selectAccess,
  selectAlmanac,
  selectNow,
  selectToday,
} from '../selectors';
import {showToast} from '../toast/slice';
import {writeIfAllowed} from '../writes/writeIfAllowed';
import {
  findTimed,
  inSeries,
  leavesJoinedProject,
  planRemoval,
  planSave,
  type Scope,
} from './editPlan';
import {undoOf} from './editUndo';

export type {Scope};

export function editContext(state: AppState) {
  const almanac = selectAlmanac(state);
  if (!almanac) {
    throw new Error('Tasks cannot be planned without a place');
  }
  return {almanac, now: selectNow(state), today: selectToday(state)};
}

/** Stores a plan's changes, unless it refuses. With `doneText`, it offers Undo. */
const writeEdit =
  (
    plan: (read: Reader) => Promise<Change[] | false>,
    doneText?: string,
    onShown?: () => void,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    let undo: Change[] = [];
    const outcome = await dispatch(
      writeIfAllowed(async read => {
        const changes = await plan(read);
        undo = changes && doneText ? await undoOf(read, changes) : [];
        return changes && holdLivedTime(read, getState(), changes);
      }, onShown),
    );
    if (outcome === 'refused') {
      dispatch(showToast({text: i18n.t('editor.ownerOnly'), isError: true}));
    } else if (outcome === 'saved' && doneText && undo.length > 0) {
      dispatch(showToast({text: doneText, undo}));
    }
    return outcome === 'saved';
  };

export interface SaveRequest {
  /** A new task's id is chosen beforehand, so saving twice makes one task. */
  id: string;
  draft: TaskDraft;
  /** The draft as the editor opened it. What is unchanged is not written. */
  opened: TaskDraft;
  scope: Scope;
  ownDays?: OwnDays;
  /** Called when the task shows, which is before it is stored. */
  onShown?(): void;
}

/** `lateness` makes a new task that many milliseconds younger. */
const editOf =
  (
    {id, draft: typed, opened}: Omit<SaveRequest, 'scope'>,
    view: TimedView | null,
    lateness = 0,
  ): AppThunk<Edit> =>
  (_dispatch, getState, {newId, now}) => {
    const context = editContext(getState());
    const draft = view ? rebaseDraft(typed, opened, view) : typed;
    const original = view?.task ?? {id, createdAt: now() + lateness};
    return {
      view,
      after: applyDraft(original, draft, context),
      draft,
      opened,
      now: now(),
      today: context.today,
      hijriShift: getState().settings.hijriShift,
      newId,
    };
  };

export const saveTask =
  (request: SaveRequest, doneText?: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const {id, draft, opened, scope, ownDays = 'keep', onShown} = request;
    async function plan(read: Reader) {
      const edit = dispatch(editOf(request, await findTimed(read, id)));
      const refused = await leavesJoinedProject(
        read,
        edit,
        selectAccess(getState()),
      );
      return !refused && planSave(read, edit, scope, ownDays);
    }
    const ended = endsSeries(draft, opened)
      ? i18n.t('editor.seriesEnded')
      : undefined;
    return dispatch(writeEdit(plan, doneText ?? ended, onShown));
  };

/** Changes a series from one of its occurrences on, and offers to undo that. */
export const changeFollowing =
  (
    id: string,
    fields: Partial<TaskDraft>,
    doneText: string,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {repository}) => {
    const found = await repository.read(read => findWithSchedule(read, id));
    if (!found) {
      return false;
    }
    const opened = draftOf(found.view, found.repeat, found.untilDate);
    const draft = {...opened, ...fields};
    return dispatch(
      saveTask({id, opened, draft, scope: 'following'}, doneText),
    );
  };

/** Saves several new tasks as one write, and offers to undo that. */
export const addTasks =
  (drafts: readonly TaskDraft[]): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {newId}) => {
    async function plan(read: Reader) {
      // Window tasks line up by age, so they keep the order of their lines.
      const edits = drafts.map((draft, at) =>
        dispatch(editOf({id: newId(), draft, opened: draft}, null, at)),
      );
      const changes = edits.map(edit => planSave(read, edit, 'one', 'keep'));
      return (await Promise.all(changes)).flat();
    }
    return dispatch(
      writeEdit(plan, i18n.t('editor.tasksSaved', {count: drafts.length})),
    );
  };

/** The days that ending a series at this occurrence has to ask about. */
export const findOwnDays =
  (id: string): AppThunk<Promise<Task[]>> =>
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
  (dispatch, _getState, {now}) =>
    dispatch(
      writeEdit(
        async read => {
          const view = await findTimed(read, id);
          return view ? planRemoval(read, view, scope, ownDays, now()) : [];
        },
        i18n.t(scope === 'one' ? 'task.deleted' : 'editor.seriesEnded'),
      ),
    );

/** Reads what saving this task will ask for, so that Save need not wait for it. */
export const prepareSave =
  (id: string): AppThunk =>
  (_dispatch, _getState, {repository}) => {
    repository
      .read(read => Promise.all([findTimed(read, id), read.all('project')]))
      // Save reads again, and reports a failure then.
      .catch(() => undefined);
  };
