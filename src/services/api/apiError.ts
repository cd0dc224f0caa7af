import type {RefusalCode} from '../../model/api/route';

/** The server's reason for refusing, or that nothing answered. */
export type Failure = RefusalCode | 'offline';

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    message: string = failure,
    /** How long the server asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError ? error.failure : 'unavailable';
