import {projectAllowance} from '../domain/access';
import {LAST_DATE, type IsoDate} from '../model/basics';
import type {Milestone} from '../model/project';
import {countOpenTasks} from '../services/db/queries/searchQueries';
import {selectAccess} from '../store/selectors';
import {useLiveRows, useLiveQuery} from './cache/useLiveQuery';
import {useAppSelector} from './useStore';

/** Every project, archived ones included, with the free limit's verdict. */
export function useProjects() {
  const access = useAppSelector(selectAccess);
  const live = useLiveRows(['projects'], ['project'], async read => ({
    project: await read.all('project'),
  }));
  const projects = (live.data?.project ?? []).filter(
    project => !project.deleted,
  );
  return {
    live,
    projects,
    byId: new Map<string | null, (typeof projects)[number]>(
      projects.map(each => [each.id, each]),
    ),
    ...projectAllowance(projects, access),
  };
}

export const useOpenTaskCounts = (today: IsoDate) =>
  useLiveQuery(['openTaskCounts', today], ['task', 'project'], read =>
    countOpenTasks(read, today),
  );

const byDueDate = (a: Milestone, b: Milestone) =>
  (a.dueDate ?? LAST_DATE).localeCompare(b.dueDate ?? LAST_DATE);

/** A project's milestones, the soonest first. */
export function useMilestones(projectId: string) {
  const live = useLiveRows(
    ['milestones', projectId],
    ['milestone'],
    async read => ({
      milestone: await read.selectIn('milestone', 'projectId', [projectId]),
    }),
  );
  const milestones = (live.data?.milestone ?? [])
    .filter(each => !each.deleted && each.projectId === projectId)
    .sort(byDueDate);
  return {live, milestones};
}
