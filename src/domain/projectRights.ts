import type {Row} from '../model/entities';
import {isJoined, projectAllowance, type Access} from './access';

export interface ProjectRights {
  /** May archive and delete it. */
  owns: boolean;
  /** Past the free limit, and so read-only. */
  locked: boolean;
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
  const locked = projectAllowance(projects, access).lockedIds.has(project.id);
  const active = !locked && !project.archived;
  return {
    owns,
    locked,
    mayRename: owns && !locked,
    mayAddTasks: active,
    mayEditMilestones: active && access.premium,
  };
}
