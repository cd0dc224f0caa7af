import type {Instant} from '../../model/basics';
import type {Failure} from '../api/apiError';

/**
 * - `stopped`: nobody is signed in
 * - `scheduled`: a run is about to start
 * - `syncing`: a run makes one exchange after another
 * - `upToDate`: the last run left nothing to send or to pull
 * - `backingOff`: the last run failed, and the next waits longer each time
 */
export type SyncPhase =
  'stopped' | 'scheduled' | 'syncing' | 'upToDate' | 'backingOff';

export interface SyncStatus {
  phase: SyncPhase;
  /** Why the last run failed. */
  failure: Failure | null;
  /** Rows that wait to be sent, and rows that the server would not take. */
  pending: number;
  rejected: number;
  /** Pulled rows that this app could not read. */
  unreadable: number;
  syncedAt: Instant | null;
  /** The shared projects that the account is in. */
  projects: string[];
  /** Those that the device has and the server lacks, as after a restore. */
  lost: {id: string; name: string}[];
}

export const NO_SYNC: SyncStatus = {
  phase: 'stopped',
  failure: null,
  pending: 0,
  rejected: 0,
  unreadable: 0,
  syncedAt: null,
  projects: [],
  lost: [],
};
