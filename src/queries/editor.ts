import {shallowEqual} from 'react-redux';
import type {TaskView} from '../domain/series/recurrence';
import {scheduleAt} from '../domain/series/saveChanges';
import type {Task} from '../model/task';
import type {Reader} from '../services/db/engine/reader';
import {findTask, loadRules} from '../services/db/queries/dayQueries';
import {findEarlierTitles} from '../services/db/queries/taskQueries';
import {useLiveQuery} from './cache/useLiveQuery';

const LETTERS_BEFORE_OFFERING = 2;

export interface Found extends Pick<Task, 'repeat' | 'untilDate'> {
  view: TaskView;
}

async function findWithRule(read: Reader, id?: string): Promise<Found | null> {
  const view = id ? await findTask(read, id) : null;
  const seriesId = view?.task.seriesId;
  const rules = seriesId ? await loadRules(read, seriesId) : [];
  const views = rules.map(task => ({task, checklist: []}));
  return view && {view, ...scheduleAt(views, view.task.date)};
}

/** The task that the editor opens, read once. */
export const useTaskToEdit = (id: string | undefined) =>
  useLiveQuery(['taskToEdit', id], [], read => findWithRule(read, id));

export const useEarlierTitles = (prefix: string) =>
  useLiveQuery(['earlierTitles', prefix], [], async read =>
    prefix.length < LETTERS_BEFORE_OFFERING
      ? []
      : findEarlierTitles(read, prefix),
  );

/** Follows the task while it is edited, and keeps its identity until it changes. */
export function useStoredTask(opened: Task | undefined): Task | undefined {
  const {data} = useLiveQuery(
    ['storedTask', opened?.id],
    ['task'],
    async read => {
      const latest = opened && (await findTask(read, opened.id))?.task;
      return latest && !shallowEqual(latest, opened) ? latest : opened;
    },
  );
  return data ?? opened;
}
