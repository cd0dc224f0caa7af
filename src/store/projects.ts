import {projectAllowance} from '../domain/access';
import {create} from '../model/change';
import {PROJECT_COLORS} from '../theme/palette';
import type {AppThunk} from './index';
import {selectAccess} from './selectors';
import {write} from './write';

export type ProjectResult = {id: string} | 'limit' | 'failed';

/** Without a colour, it takes the first that no active project has. */
export const createProject =
  (name: string, color?: string): AppThunk<Promise<ProjectResult>> =>
  async (dispatch, getState, {newId, now}) => {
    const id = newId();
    let allowed = true;
    const saved = await dispatch(
      write(async read => {
        const projects = await read.all('project');
        allowed = projectAllowance(projects, selectAccess(getState())).mayAdd;
        const unused = Object.values(PROJECT_COLORS).find(
          each =>
            !projects.some(
              project => !project.archived && project.color === each,
            ),
        );
        const project = {
          id,
          name: name.trim(),
          color: color ?? unused ?? PROJECT_COLORS.blue,
          shared: false,
          ownerId: null,
          archived: false,
          createdAt: now(),
        };
        return allowed ? [create('project', project)] : [];
      }),
    );
    if (!saved) {
      return 'failed';
    }
    return allowed ? {id} : 'limit';
  };
