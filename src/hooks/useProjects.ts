import {useMemo} from 'react';
import {projectAllowance} from '../domain/access';
import type {Rows} from '../model/entities';
import {selectAccess} from '../store/selectors';
import {useLiveRows, type SharedResult} from './useLiveQuery';
import {useAppSelector} from './useStore';

const latest: SharedResult<Rows<'project'>> = new WeakMap();

/** Every project, archived ones included, with the free limit's verdict. */
export function useProjects() {
  const access = useAppSelector(selectAccess);
  const live = useLiveRows(
    'projects',
    ['project'],
    async read => ({
      project: await read.all('project'),
    }),
    latest,
  );
  const rows = live.data?.project;
  const derived = useMemo(() => {
    const projects = (rows ?? []).filter(project => !project.deleted);
    return {
      projects,
      byId: new Map<string | null, (typeof projects)[number]>(
        projects.map(each => [each.id, each]),
      ),
      ...projectAllowance(projects, access),
    };
  }, [rows, access]);
  return {live, ...derived};
}
