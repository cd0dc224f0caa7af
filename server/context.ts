import type {RouteInput, RouteReply} from '../src/model/api/route';
import type {Routes} from '../src/model/api/routes';
import type {Instant} from '../src/model/basics';
import type {Storage} from './db/storage';

/** What every part of the server is built from. */
export interface Context extends Storage {
  now(): Instant;
  rateLimits: boolean;
  /** The base-2 logarithm of scrypt's cost. */
  passwordCost: number;
}

export interface Caller {
  userId: string;
  name: string;
  sessionId: string;
}

type Handler<R extends Routes[keyof Routes]> = (
  request: RouteInput<R> & {ip: string} & (R extends {open: true}
      ? {}
      : {caller: Caller}),
) => Promise<RouteReply<R>>;

/** The handlers of a group of routes. Input reaches them validated. */
export type Handlers<Group = Routes> = {
  [Name in keyof Group & keyof Routes]: Handler<Routes[Name]>;
};
