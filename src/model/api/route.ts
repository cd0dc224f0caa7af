import {z} from 'zod';
import {idSchema} from '../basics';

/** One endpoint. The server checks its input and the app its reply. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  summary: string;
  /** Whether it can be called without an account. */
  open?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

type Part<R, Name extends string> =
  R extends Record<Name, infer Schema> ? Record<Name, z.output<Schema>> : {};

export type RouteInput<R> = Part<R, 'params'> &
  Part<R, 'query'> &
  Part<R, 'body'>;
export type RouteReply<R extends Route> = z.output<R['reply']>;

/** Each reason for which the server refuses, with its HTTP status. */
export const REFUSALS = {
  invalid: 400,
  unauthorized: 401,
  wrongCredentials: 401,
  forbidden: 403,
  wrongPassword: 403,
  notFound: 404,
  unknownAccount: 404,
  emailTaken: 409,
  projectTaken: 409,
  lastAdmin: 409,
  ownerStays: 409,
  limitReached: 409,
  inviteExpired: 410,
  tooLarge: 413,
  impossibleTimes: 422,
  appTooOld: 426,
  serverTooOld: 426,
  tooManyRequests: 429,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  /** The sync protocol that the server speaks. */
  protocol: z.int().optional(),
});

export const doneSchema = z.object({});

/** Narrows a string to one line without control characters. */
export const oneLine = (schema: z.ZodString) => schema.regex(/^\P{Cc}*$/u);

export const idParams = z.object({id: oneLine(idSchema)});
export const personParams = idParams.extend({userId: oneLine(idSchema)});
