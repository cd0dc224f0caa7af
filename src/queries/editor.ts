import {shallowEqual} from 'react-redux';
import {ruleOn, type TaskView} from '../domain/series/recurrence';
import type {Repeat} from '../model/repeat';
import type {Task} from '../model/task';
import type {Reader} from '../services/db/engine/reader';
import {findTask, loadRules} from '../services/db/queries/dayQueries';
import {findEarlierTitles} from '../services/db/queries/taskQueries';
import {useLiveQuery} from './cache/useLiveQuery';

const LETTERS_BEFORE_OFFERING = 2;

export interface Found {
  view: TaskView;
  repeat: Repeat | null;
}

async function findWithRule(read: Reader, id?: string): Promise<Found | null> {
  const view = id ? await findTask(read, id) : null;
  const {seriesId, occurrenceDate} = view?.task ?? {};
  const rules = seriesId ? await loadRules(read, seriesId) : [];
  const rule = occurrenceDate
    ? (ruleOn(rules, occurrenceDate) ?? rules.at(-1))
    : null;
  return view && {view, repeat: rule?.repeat ?? null};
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
