import type {RefusalCode} from '../../model/api/route';
import {reportError} from '../errorLog';

/** The server's reason for refusing, that nothing answered, or that the device's own storage failed. */
export type Failure = RefusalCode | 'offline' | 'storage';

export class ApiError extends Error {
  name = 'ApiError';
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

export function throwIfFailed(failure: Failure | null): void {
  if (failure) {
    throw new ApiError(failure);
  }
}

/** Being offline is no fault, and would fill the log. */
export function reportUnlessOffline(place: string, error: unknown): void {
  if (failureOf(error) !== 'offline') {
    reportError(place, error);
  }
}
