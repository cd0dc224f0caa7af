import {shallowEqual} from 'react-redux';
import type {Task} from '../model/task';
import {findTask} from '../services/db/queries/dayQueries';
import {
  findEarlierTitles,
  findWithSchedule,
} from '../services/db/queries/taskQueries';
import {useLiveQuery} from './cache/useLiveQuery';

const LETTERS_BEFORE_OFFERING = 2;

export type Found = NonNullable<Awaited<ReturnType<typeof findWithSchedule>>>;

/** The task that the editor opens, read once. */
export const useTaskToEdit = (id: string) =>
  useLiveQuery(['taskToEdit', id], [], read => findWithSchedule(read, id));

export const useEarlierTitles = (prefix: string) =>
  useLiveQuery(['earlierTitles', prefix], [], async read =>
    prefix.length < LETTERS_BEFORE_OFFERING
      ? []
      : findEarlierTitles(read, prefix),
  );

/** Follows the task while it is edited. */
export function useStoredTask(opened: Task | undefined): Task | undefined {
  const {data} = useLiveQuery(
    ['storedTask', opened?.id],
    opened ? ['task'] : [],
    async read =>
      (opened ? (await findTask(read, opened.id))?.task : null) ?? null,
  );
  return data && !shallowEqual(data, opened) ? data : opened;
}
