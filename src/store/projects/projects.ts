import {projectAllowance} from '../../domain/access';
import {differences} from '../../domain/fields';
import {projectRights, type ProjectRights} from '../../domain/projectRights';
import {create, patch, remove, type Change} from '../../model/change';
import type {Row} from '../../model/entities';
import type {Project} from '../../model/project';
import type {Reader} from '../../services/db/engine/reader';
import {PROJECT_COLORS} from '../../theme/palette';
import type {AppThunk} from '../index';
import {selectAccess} from '../selectors';
import {writeIfAllowed, type WriteOutcome} from '../writes/writeIfAllowed';

export type ProjectResult = {id: string} | 'limit' | 'failed';

/** The first colour that no active project has. */
export function unusedColor(projects: readonly Project[]): string {
  const used = projects.filter(each => !each.archived).map(each => each.color);
  const colors = Object.values(PROJECT_COLORS);
  return colors.find(color => !used.includes(color)) ?? PROJECT_COLORS.blue;
}

export const createProject =
  (name: string, color?: string): AppThunk<Promise<ProjectResult>> =>
  async (dispatch, getState, {newId, now}) => {
    const id = newId();
    const outcome = await dispatch(
      writeIfAllowed(async read => {
        const projects = await read.all('project');
        const project = {
          id,
          name: name.trim(),
          color: color ?? unusedColor(projects),
          shared: false,
          ownerId: null,
          archived: false,
          createdAt: now(),
        };
        const {mayAdd} = projectAllowance(projects, selectAccess(getState()));
        return mayAdd && [create('project', project)];
      }),
    );
    if (outcome === 'saved') {
      return {id};
    }
    return outcome === 'refused' ? 'limit' : 'failed';
  };

interface ProjectScope {
  read: Reader;
  project: Row<'project'>;
  rights: ProjectRights;
  /** Whether the free limit leaves room for one more active project. */
  mayAdd: boolean;
}

/** A write that depends on the user's rights in a project that still exists. */
export const writeInProject =
  (
    id: string,
    plan: (scope: ProjectScope) => Promise<Change[] | false>,
  ): AppThunk<Promise<WriteOutcome>> =>
  (dispatch, getState) =>
    dispatch(
      writeIfAllowed(async read => {
        const projects = await read.all('project');
        const project = projects.find(each => each.id === id);
        if (!project) {
          return false;
        }
        const access = selectAccess(getState());
        const rights = projectRights(project, projects, access);
        const {mayAdd} = projectAllowance(projects, access);
        return plan({read, project, rights, mayAdd});
      }),
    );

export const editProject = (id: string, name: string, color: string) =>
  writeInProject(id, async ({project, rights}) => {
    const set = differences(project, {name: name.trim(), color});
    return rights.mayRename && [patch('project', id, set)];
  });

export const setArchived = (id: string, archived: boolean) =>
  writeInProject(id, async ({project, rights, mayAdd}) => {
    const fits = archived || mayAdd || !project.archived;
    return rights.owns && fits && [patch('project', id, {archived})];
  });

/** A filter for this project alone goes too, or it would match every task. */
async function dropFromFilters(read: Reader, id: string) {
  const filters = await read.all('savedFilter');
  return filters
    .filter(filter => filter.projectIds.includes(id))
    .map(filter => {
      const projectIds = filter.projectIds.filter(each => each !== id);
      return projectIds.length > 0
        ? patch('savedFilter', filter.id, {projectIds})
        : remove('savedFilter', filter.id);
    });
}

/**
 * Its tasks stay, without a project. So do the deleted ones, as those of a
 * series keep their dates from coming back.
 */
export const deleteProject = (id: string) =>
  writeInProject(id, async ({read, rights}) => {
    if (!rights.owns) {
      return false;
    }
    const tasks = await read.selectIn('task', 'projectId', [id]);
    const milestones = await read.selectIn('milestone', 'projectId', [id]);
    const freed = {projectId: null, assigneeId: null};
    return [
      ...tasks.map(task => patch('task', task.id, differences(task, freed))),
      ...milestones.map(milestone => remove('milestone', milestone.id)),
      ...(await dropFromFilters(read, id)),
      remove('project', id),
    ];
  });
