import {projectAllowance} from '../domain/access';
import type {IsoDate} from '../model/basics';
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

export const useMilestoneRows = (projectId: string) =>
  useLiveRows(['milestones', projectId], ['milestone'], async read => ({
    milestone: await read.selectIn('milestone', 'projectId', [projectId]),
  }));
