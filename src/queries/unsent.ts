import {SENT_KINDS} from '../model/api/sync';
import {countUnsent} from '../services/sync/outgoing';
import {useLiveQuery} from './cache/useLiveQuery';

/** How many rows no server has in their present state; undefined while they are counted. */
export const useUnsentCount = () =>
  useLiveQuery(['unsent'], SENT_KINDS, countUnsent).data;
