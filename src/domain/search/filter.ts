import type {SavedFilter} from '../../model/project';

/** An empty list, like a null status, lets every task through. */
export type TaskFilter = Pick<
  SavedFilter,
  'projectIds' | 'priorities' | 'status'
>;

export const NO_FILTER: TaskFilter = {
  projectIds: [],
  priorities: [],
  status: null,
};

const sameItems = <T>(a: readonly T[], b: readonly T[]) =>
  a.every(item => b.includes(item)) && b.every(item => a.includes(item));

export function sameFilter(a: TaskFilter, b: TaskFilter): boolean {
  return (
    a.status === b.status &&
    sameItems(a.projectIds, b.projectIds) &&
    sameItems(a.priorities, b.priorities)
  );
}
