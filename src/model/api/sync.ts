import {z} from 'zod';
import {idSchema} from '../basics';
import {KINDS, REGISTRY, perKind} from '../entities';
import {FORMAT_VERSION} from '../kind';
import {removalProofSchema} from '../project';
import type {Route} from './route';

export const SYNCED_KINDS = KINDS.filter(
  kind => REGISTRY[kind].sharing !== 'device',
);

export const SENT_KINDS = SYNCED_KINDS.filter(
  kind => REGISTRY[kind].sharing !== 'server',
);

/**
 * The kinds that a shared project can hold, each with the field that ties a
 * row to it. All other kinds are personal.
 */
export const LINKS = perKind(kind => {
  const {sharing, parent} = REGISTRY[kind];
  return sharing === 'project' || sharing === 'server'
    ? {field: parent ? `${parent}Id` : 'id', to: parent ?? kind}
    : undefined;
});

/**
 * Rows travel in the stored format, so the two numbers rise together. A request
 * or a reply with another number is refused.
 */
export const SYNC_PROTOCOL = FORMAT_VERSION;

export const MAX_WRITES = 200;
export const MAX_PROJECTS = 500;

const stampSchema = z.int().min(0);
const fieldsSchema = z.record(z.string(), z.unknown());

/**
 * The changed fields of one row, and always its link. The row and the stamps
 * identify a write, so sending it again changes nothing.
 */
const writeSchema = z.object({
  kind: z.enum(SENT_KINDS),
  id: idSchema,
  set: fieldsSchema,
  updatedAt: stampSchema,
  /** The fields in `set` that changed at another time than `updatedAt`. */
  stamps: z.record(z.string(), stampSchema).optional(),
  /** For each edited long text, the stamp of the version that the user saw. */
  bases: z.record(z.string(), stampSchema).optional(),
});
export type Write = z.infer<typeof writeSchema>;

/** A space is a shared project's id, or null for the account's own planner. */
const spaceSchema = idSchema.nullable();

const cursorSchema = z.object({
  space: spaceSchema,
  at: z.int().min(0),
  /** The space's latest commit then. A restored server does not know it. */
  commit: z
    .string()
    .max(40)
    .regex(/^[\w-]*$/)
    .optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** That a person's membership of a project ended, and when. */
const removalSchema = z.object({
  projectId: idSchema,
  userId: idSchema,
  at: stampSchema,
  proof: removalProofSchema.nullish(),
});
export type Removal = z.infer<typeof removalSchema>;

/**
 * A row as the server has it. Without `row`, it has moved out of the space. The
 * device checks its kind and fields, so that one bad row spoils no page.
 */
const updateSchema = z.object({
  space: spaceSchema,
  kind: z.string(),
  id: idSchema,
  row: fieldsSchema.optional(),
  stamps: z.object({'*': stampSchema}).catchall(stampSchema),
  /** Whether the caller is the one who put it into this space. */
  mine: z.boolean(),
});
export type Update = z.infer<typeof updateSchema>;

const outcomeSchema = z.object({
  /**
   * - `merged`: stored; `update` is the row, if it is not just as sent
   * - `missing`: the server lacks the row and needs all of its fields
   * - `released`: private and not stored, as the planner is not synced
   * - `refused`: not the caller's to write; `update` is the row, if readable
   * - `rejected`: not valid, or without room or place; it stays on the device
   */
  status: z.enum(['merged', 'missing', 'released', 'refused', 'rejected']),
  update: updateSchema.optional(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const requestSchema = z.object({
  protocol: z.literal(SYNC_PROTOCOL),
  /** Whether this device syncs the planner, besides shared projects. */
  planner: z.boolean(),
  /** Also one at 0 for each project that only the device takes for shared. */
  cursors: z.array(cursorSchema).max(2 * MAX_PROJECTS),
  /** Removals that a restored server may have forgotten. */
  removals: z.array(removalSchema).max(MAX_PROJECTS).optional(),
  writes: z.array(writeSchema).max(MAX_WRITES),
});
export type SyncRequest = z.infer<typeof requestSchema>;

const replySchema = z.object({
  protocol: z.literal(SYNC_PROTOCOL),
  /**
   * A cursor is from a history that the server lacks. Nothing was stored or
   * pulled, and the device has to send all that it has.
   */
  restored: z.boolean(),
  /** The projects among the cursors that the caller left or was removed from. */
  removals: z.array(removalSchema),
  /** One for each write, in order. */
  outcomes: z.array(outcomeSchema),
  updates: z.array(updateSchema),
  /** One for each space that the caller has now. */
  cursors: z.array(cursorSchema),
  more: z.boolean(),
});
export type SyncReply = z.infer<typeof replySchema>;

export const SYNC_ROUTE = {
  method: 'POST',
  url: '/sync',
  summary: 'Store queued writes, then pull a page of changes',
  body: requestSchema,
  reply: replySchema,
} as const satisfies Route;
