import type {Instant} from '../../model/basics';
import type {Failure} from '../api/apiError';

export interface SyncStatus {
  busy: boolean;
  /** Why the last attempt failed. It is tried again by itself. */
  failure: Failure | null;
  /** Rows that wait to be sent, and rows that the server would not take. */
  pending: number;
  rejected: number;
  syncedAt: Instant | null;
  /** The shared projects that the account is in. */
  projects: string[];
}

export const NO_SYNC: SyncStatus = {
  busy: false,
  failure: null,
  pending: 0,
  rejected: 0,
  syncedAt: null,
  projects: [],
};
