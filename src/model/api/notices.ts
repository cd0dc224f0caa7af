import {z} from 'zod';
import {idSchema} from '../basics';
import {doneSchema, oneLine, type Route} from './route';

/** Tells a member that a task was assigned to them. */
const assignmentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  title: z.string(),
  projectName: z.string(),
  assignerName: z.string(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const MAX_NOTICES_AT_ONCE = 100;

/** Server-sent events, each with one of these as its data. */
export const STREAM_URL = '/notices/stream';
export const streamEventSchema = z.discriminatedUnion('type', [
  /** There may be something to pull. It is also the first event. */
  z.object({type: z.literal('changed')}),
  z.object({type: z.literal('assignment'), notice: assignmentSchema}),
]);
export type StreamEvent = z.infer<typeof streamEventSchema>;

/** A stream that is silent for much longer than this is dead. */
export const HEARTBEAT_MS = 25_000;

export const NOTICE_ROUTES = {
  registerDevice: {
    method: 'POST',
    url: '/devices',
    summary: "Keep assignment notices for this session's device",
    reply: doneSchema,
  },
  listNotices: {
    method: 'GET',
    url: '/notices',
    summary: 'List the notices that this device has yet to confirm',
    reply: z.array(assignmentSchema),
  },
  confirmNotices: {
    method: 'POST',
    url: '/notices/confirm',
    summary: 'Confirm that this device has the notices',
    body: z.object({
      ids: z.array(oneLine(idSchema)).min(1).max(MAX_NOTICES_AT_ONCE),
    }),
    reply: doneSchema,
  },
} as const satisfies Record<string, Route>;
