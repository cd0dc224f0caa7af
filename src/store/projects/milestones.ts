import {differences} from '../../domain/fields';
import {create, patch, remove} from '../../model/change';
import type {Milestone} from '../../model/project';
import {writeInProject} from './projects';

export const addMilestone = (milestone: Milestone) =>
  writeInProject(
    milestone.projectId,
    async ({rights}) =>
      rights.mayEditMilestones && [create('milestone', milestone)],
  );

export const editMilestone = (before: Milestone, set: Partial<Milestone>) =>
  writeInProject(
    before.projectId,
    async ({rights}) =>
      rights.mayEditMilestones && [
        patch('milestone', before.id, differences(before, set)),
      ],
  );

/** An owner can delete milestones after Premium has ended, too. */
export const deleteMilestone = ({id, projectId}: Milestone) =>
  writeInProject(
    projectId,
    async ({rights}) =>
      (rights.owns || rights.mayEditMilestones) && [remove('milestone', id)],
  );
