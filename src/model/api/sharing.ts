import {z} from 'zod';
import {idSchema, instantSchema} from '../basics';
import {projectSchema} from '../project';
import {doneSchema, idParams, personParams, type Route} from './route';

export const INVITE_DAYS = 7;

const tokenParams = z.object({token: z.string().min(1).max(200)});

const invitedProjectSchema = z.object({
  projectId: idSchema,
  name: z.string(),
  color: projectSchema.shape.color,
  ownerName: z.string(),
  /** Whether the caller is a member. */
  joined: z.boolean(),
});

export const SHARING_ROUTES = {
  shareProject: {
    method: 'PUT',
    url: '/projects/:id',
    summary: 'Make a project shared, with you as its owner',
    params: idParams,
    body: projectSchema.pick({
      name: true,
      color: true,
      archived: true,
      createdAt: true,
    }),
    reply: doneSchema,
  },
  removeMember: {
    method: 'DELETE',
    url: '/projects/:id/members/:userId',
    summary: 'Leave a project, or remove a member and revoke the open invites',
    params: personParams,
    reply: doneSchema,
  },
} as const satisfies Record<string, Route>;

export const INVITE_ROUTES = {
  createInvite: {
    method: 'POST',
    url: '/projects/:id/invites',
    summary: `Create an invite for one person, good for ${INVITE_DAYS} days`,
    params: idParams,
    reply: z.object({token: z.string(), expiresAt: instantSchema}),
  },
  listInvites: {
    method: 'GET',
    url: '/projects/:id/invites',
    summary: 'List the invites that can still be used, the latest first',
    params: idParams,
    reply: z.array(z.object({id: idSchema, expiresAt: instantSchema})),
  },
  revokeInvite: {
    method: 'DELETE',
    url: '/projects/:id/invites/:inviteId',
    summary: 'Revoke an invite',
    params: idParams.extend({inviteId: idParams.shape.id}),
    reply: doneSchema,
  },
  readInvite: {
    method: 'GET',
    url: '/invites/:token',
    summary: 'Read which project an invite is for',
    params: tokenParams,
    reply: invitedProjectSchema,
  },
  joinProject: {
    method: 'POST',
    url: '/invites/:token/join',
    summary: 'Use up an invite and join its project',
    params: tokenParams,
    reply: invitedProjectSchema,
  },
} as const satisfies Record<string, Route>;
