import {z} from 'zod';
import {dateSchema, idSchema, instantSchema} from './basics';
import type {KindEntries} from './kind';
import {PRIORITIES, TASK_STATUSES} from './task';

export const NAME_LIMIT = 60;
export const nameSchema = z.string().trim().min(1).max(NAME_LIMIT);

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  shared: z.boolean(),
  /** The owning account; null until the project is first uploaded. */
  ownerId: idSchema.nullable(),
  archived: z.boolean(),
  createdAt: instantSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const milestoneSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: z.string().trim().min(1).max(200),
  dueDate: dateSchema.nullable(),
  done: z.boolean(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

/** The server's signature under a removal. */
export const removalProofSchema = z.base64url().max(64);

/** Written by the server only. Its id is `<projectId>/<userId>`. */
export const memberSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  userId: idSchema,
  name: z.string().max(254),
  role: z.enum(['owner', 'member']),
  joinedAt: instantSchema,
  /** On a removed member's row, what lets any member tell a restored server. */
  removalProof: removalProofSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const savedFilterSchema = z.object({
  id: idSchema,
  name: nameSchema,
  projectIds: z.array(idSchema).max(1000),
  priorities: z.array(z.enum(PRIORITIES)).max(PRIORITIES.length),
  status: z.enum(TASK_STATUSES).nullable(),
  createdAt: instantSchema,
});
export type SavedFilter = z.infer<typeof savedFilterSchema>;

export const PROJECT_KINDS = {
  project: {schema: projectSchema, sharing: 'project'},
  member: {
    schema: memberSchema,
    sharing: 'server',
    parent: 'project',
    upgrades: {2: {adds: {removalProof: null}}},
  },
  milestone: {schema: milestoneSchema, sharing: 'project', parent: 'project'},
  savedFilter: {schema: savedFilterSchema, sharing: 'personal'},
} satisfies KindEntries;
