import type {Row} from '../model/entities';
import {isJoined, projectAllowance, type Access} from './access';

export interface ProjectRights {
  /** May archive and delete it. */
  owns: boolean;
  /** Past the free limit, and so read-only. */
  locked: boolean;
  /** How many older projects must go to make it editable. */
  inTheWay: number;
  mayRename: boolean;
  mayAddTasks: boolean;
  mayEditMilestones: boolean;
}

/** What the user may do with one of these projects. */
export function projectRights(
  project: Row<'project'>,
  projects: readonly Row<'project'>[],
  access: Access,
): ProjectRights {
  const owns = !isJoined(project, access);
  const {lockedIds} = projectAllowance(projects, access);
  const inTheWay = [...lockedIds].indexOf(project.id) + 1;
  const locked = inTheWay > 0;
  const active = !locked && !project.archived;
  return {
    owns,
    locked,
    inTheWay,
    mayRename: owns && !locked,
    mayAddTasks: active,
    mayEditMilestones: active && access.premium,
  };
}
