import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useMemo, useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {withChanges} from '../../domain/stamps';
import type {Kind, Rows} from '../../model/entities';
import type {Reader} from '../../services/db/engine/reader';
import {servicesOf, type AppStore} from '../../store';
import type {Live} from '../live';
import {useAppSelector, useAppStore} from '../useStore';

interface Result<T> {
  key?: string;
  data?: T;
  /** How many writes the result includes. */
  writes: number;
  /** The revision of its kinds at which it was read. */
  revision: number;
  failed: boolean;
}

/** The query's name, then every value that its read depends on. */
export type QueryKey = readonly [name: string, ...parts: unknown[]];

function revisionOf(store: AppStore, kinds: readonly Kind[]): number {
  const {revisions} = store.getState().writes;
  return kinds.reduce((sum, kind) => sum + (revisions[kind] ?? 0), 0);
}

/**
 * Runs a read, and again when `key` changes or rows of `kinds` are stored.
 * A screen that is out of sight catches up when it is next shown.
 */
export function useLiveQuery<T>(
  queryKey: QueryKey,
  kinds: readonly Kind[],
  load: (read: Reader) => Promise<T>,
): Live<T> & {writes: number} {
  const key = JSON.stringify(queryKey);
  const store = useAppStore();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState<Result<T>>({
    writes: 0,
    revision: -1,
    failed: false,
  });
  const [attempt, setAttempt] = useState(0);
  const latest = useRef({kinds, load, result});
  latest.current = {kinds, load, result};

  useEffect(() => {
    const query = latest.current;
    const revision = () => revisionOf(store, query.kinds);
    let active = true;
    let queued = false;
    let seen =
      query.result.key === key && !query.result.failed
        ? query.result.revision
        : -1;

    async function run(read: Reader) {
      queued = false;
      seen = revision();
      if (active) {
        const writes = store.getState().writes.count;
        const data = await query.load(read);
        const loaded = {key, data, writes, revision: seen, failed: false};
        return active && setResult(loaded);
      }
    }

    function refresh() {
      const visible = seen < 0 || (navigation?.isFocused() ?? true);
      if (!queued && visible && revision() !== seen) {
        queued = true;
        servicesOf(store)
          .repository.read(run)
          .catch(() => active && setResult(last => ({...last, failed: true})));
      }
    }

    refresh();
    const stops = [
      store.subscribe(refresh),
      navigation?.addListener('focus', refresh),
    ];
    return () => {
      active = false;
      stops.forEach(stop => stop?.());
    };
  }, [key, attempt, store, navigation]);

  return {
    data: result.data,
    writes: result.writes,
    current: result.key === key,
    failed: result.failed,
    retry: () => setAttempt(attempt + 1),
  };
}

/**
 * A live query for rows, which shows the user's changes before they are
 * stored. The result may thus hold deleted rows and rows that the query would
 * not have found, so filter it.
 */
export function useLiveRows<K extends Kind>(
  key: QueryKey,
  kinds: readonly K[],
  load: (read: Reader) => Promise<Rows<K>>,
): Live<Rows<K>> {
  const live = useLiveQuery(key, kinds, load);
  const {data: loaded, writes} = live;
  const newer = useAppSelector(
    state =>
      state.writes.journal.filter(
        ({number, changes}) =>
          number > writes &&
          changes.some(change => kinds.includes(change.kind as K)),
      ),
    shallowEqual,
  );
  const data = useMemo(
    () =>
      loaded &&
      withChanges(
        loaded,
        newer.flatMap(entry => entry.changes),
      ),
    [loaded, newer],
  );
  return {...live, data};
}
