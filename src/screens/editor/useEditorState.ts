import {useEffect, useMemo, useRef, useState} from 'react';
import {
  changeFields,
  hasChanges,
  readEditor,
  reuseTask,
} from '../../domain/tasks/editorState';
import {dateAt} from '../../domain/time/zones';
import {useProjects} from '../../queries/projects';
import {useAppSelector, useServices} from '../../queries/useStore';
import type {EditorState, TaskDraft} from '../../model/editorState';
import type {Task} from '../../model/task';
import {
  selectAlmanac,
  selectNow,
  selectTimeZone,
  selectToday,
} from '../../store/selectors';
import type {Opening} from './useOpening';

export type ChangeFields = (change: Partial<TaskDraft>) => void;
export type EditorActions = ReturnType<typeof useEditorState>['actions'];

/** The form's values. The actions never change, so fields can be memoised. */
export function useEditorState(opening: Opening) {
  const {drafts} = useServices();
  const [state, setState] = useState(opening.state);
  const projects = useProjects();
  const usable = useMemo(
    () =>
      projects.projects.filter(
        each => !each.archived && !projects.lockedIds.has(each.id),
      ),
    [projects.projects, projects.lockedIds],
  );

  // "Tomorrow" keeps its meaning if the day turns while the editor is open.
  const [days] = useState({
    today: useAppSelector(selectToday),
    calendarToday: useAppSelector(app =>
      dateAt(selectNow(app), selectTimeZone(app)),
    ),
  });
  const locale = useAppSelector(app => app.settings.locale);
  const almanac = useAppSelector(selectAlmanac);
  const now = useAppSelector(selectNow);
  const moment = almanac ? {almanac, now} : undefined;
  const context = {...days, locale, projects: usable, moment};
  const latest = useRef(context);
  latest.current = context;

  const [actions] = useState(() => {
    const update = (change: (last: EditorState) => Partial<EditorState>) =>
      setState(last => ({...last, ...change(last)}));
    return {
      reset: setState,
      update,
      change: (fields =>
        setState(last =>
          changeFields(last, fields, latest.current),
        )) as ChangeFields,
      keepAsText: (text: string) =>
        update(last => ({ignored: [...last.ignored, text]})),
      reuse: (earlier: Task) =>
        setState(last => reuseTask(last, earlier, latest.current)),
      setInvalid: (field: keyof EditorState['invalid'], text: string | null) =>
        update(last => ({invalid: {...last.invalid, [field]: text}})),
    };
  });

  const dirty = hasChanges(state);
  const closed = useRef(false);
  useEffect(() => {
    if (!closed.current) {
      drafts.set(opening.draftKey, dirty ? state : null);
    }
  }, [drafts, opening.draftKey, dirty, state]);

  /** Call it once the work is saved, or is given up. */
  function forgetDraft() {
    closed.current = true;
    drafts.set(opening.draftKey, null);
  }

  return {
    state,
    ...readEditor(state, context),
    dirty,
    actions,
    projects,
    usable,
    forgetDraft,
  };
}
