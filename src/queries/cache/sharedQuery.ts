import {QueryCache, QueryClient, QueryObserver} from '@tanstack/react-query';
import {shallowEqual} from 'react-redux';
import {withChanges} from '../../domain/stamps';
import type {Kind, Rows} from '../../model/entities';
import type {Reader} from '../../services/db/engine/reader';
import {reportError} from '../../services/errorLog';
import {servicesOf, type AppStore} from '../../store';
import {keepUnchanged} from './keepUnchanged';

/** The query's name, then every value that its read depends on. */
export type QueryKey = readonly [name: string, ...parts: unknown[]];

export interface QuerySpec<T> {
  key: QueryKey;
  /** Every kind that `load` reads. With none, it is read once and not shared. */
  kinds: readonly Kind[];
  load(read: Reader): Promise<T>;
  /** The result is rows by kind, over which unstored changes are laid. */
  isRows: boolean;
  /** How long the result outlives the last screen that used it. */
  keptMs?: number;
}

/** A result, and the state of the database in which it was read. */
interface Reading<T> {
  value: T;
  writes: number;
  revision: number;
}

const KEPT_MS = 30_000;

const clients = new WeakMap<AppStore, QueryClient>();
/** What each cached query showed last, and what that was made from. */
const shown = new WeakMap<object, {sources: unknown[]; value: unknown}>();
let oneTimeReads = 0;

function clientOf(store: AppStore) {
  const client =
    clients.get(store) ??
    new QueryClient({
      queryCache: new QueryCache({
        onError: (error, {queryKey}) =>
          reportError(`read ${queryKey[0]}`, error),
      }),
    });
  clients.set(store, client);
  return client;
}

/** A handle on the one cached result that all readers of a key share. */
export function openSharedQuery<T>(store: AppStore, spec: QuerySpec<T>) {
  const {key, kinds, load, isRows, keptMs = KEPT_MS} = spec;
  const writesNow = () => store.getState().writes;
  const revision = () =>
    kinds.reduce(
      (sum, kind) => sum + (writesNow().revisions[kind] ?? 0),
      writesNow().replacements,
    );

  const isShared = kinds.length > 0;
  const observer = new QueryObserver<Reading<T>>(clientOf(store), {
    queryKey: isShared ? key : [...key, ++oneTimeReads],
    queryFn: ({signal}) =>
      servicesOf(store).repository.read(async read => {
        if (signal.aborted) {
          throw new Error('Nothing waits for this read any more');
        }
        const state = {writes: writesNow().count, revision: revision()};
        return {...state, value: await load(read)};
      }),
    // Writes make a result stale, not time or the network.
    enabled: false,
    networkMode: 'always',
    retry: false,
    gcTime: isShared ? keptMs : 0,
    structuralSharing: false,
  });

  /** The reading with newer changes laid over it. Unchanged rows keep their identity. */
  function valueOf(reading: Reading<T>): T {
    const newer = writesNow().journal.filter(
      ({number, changes}) =>
        isRows &&
        number > reading.writes &&
        changes.some(change => kinds.includes(change.kind)),
    );
    const sources = [reading, ...newer];
    const last = shown.get(observer.getCurrentQuery());
    if (last && shallowEqual(last.sources, sources)) {
      return last.value as T;
    }
    const changes = newer.flatMap(entry => entry.changes);
    const value = keepUnchanged(
      last?.value,
      withChanges(reading.value as Partial<Rows<Kind>>, changes) as T,
    );
    shown.set(observer.getCurrentQuery(), {sources, value});
    return value;
  }

  return {
    revision,
    valueOf,
    state: () => observer.getCurrentQuery().state,
    read: () => observer.refetch({cancelRefetch: false}),
    subscribe: observer.subscribe,
  };
}
