import {inviteLink} from '../../domain/inviteLink';
import {throwIfFailed} from '../api/apiError';
import type {Api} from '../api/createApi';
import type {CoreServices} from '../core';
import {hideProject, makePrivate} from './projectExits';
import {createRowBatch, type RowBatch} from './rowBatch';
import {resendProject} from './rowStates';
import type {SyncEngine} from './syncEngine';
import {projectsOf, readState, saveState} from './syncState';

interface Parts {
  api: Api;
  engine: SyncEngine;
  address(): string;
}

/** What a user does with shared projects. */
export function sharingActions(
  {repository, now, newId}: CoreServices,
  {api, engine, address}: Parts,
) {
  const sync = () => engine.syncNow().then(throwIfFailed);

  /** Lets go of a project here. It comes back if the server still lists it. */
  async function detach(id: string, job: (batch: RowBatch) => Promise<void>) {
    await repository.run(async ({read, merge}) => {
      const state = await readState(read);
      const batch = createRowBatch(read, now());
      await job(batch);
      const cursors = state.cursors.filter(cursor => cursor.space !== id);
      await merge(batch.edits(), [saveState({...state, cursors})]);
    });
    await engine.restart();
  }

  async function share(id: string) {
    await sync();
    const [project, state] = await repository.read(read =>
      Promise.all([read.find('project', id), readState(read)]),
    );
    if (project && !projectsOf(state).includes(id)) {
      const {name, color, archived, createdAt} = project;
      await repository.run(({merge}) => merge([], resendProject(id)));
      await api.shareProject({
        params: {id},
        body: {name, color, archived, createdAt},
      });
      await sync();
    }
  }

  return {
    /** Shares the project if it is not, and gives a link for one person. */
    async invite(id: string) {
      await share(id);
      const {token} = await api.createInvite({params: {id}});
      return inviteLink(address(), token);
    },

    async join(token: string) {
      const {projectId} = await api.joinProject({params: {token}});
      await sync();
      return projectId;
    },

    async removeMember(id: string, userId: string) {
      await sync();
      await api.removeMember({params: {id, userId}});
      await engine.syncNow();
    },

    forget: (id: string) => detach(id, batch => hideProject(batch, id)),

    /** Turns a shared project into a private one, and gives that one's id. */
    async keepAsOwn(id: string) {
      const ownId = newId();
      await detach(id, batch => makePrivate(batch, id, ownId));
      return ownId;
    },
  };
}
