import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useMemo, useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {withChanges} from '../domain/stamps';
import type {Kind, Rows} from '../model/entities';
import type {Reader} from '../services/db/reader';
import {servicesOf} from '../store';
import {useAppSelector, useAppStore} from './useStore';

export interface Live<T> {
  /** The latest result, which is the previous key's until `current`. */
  data: T | undefined;
  current: boolean;
  failed: boolean;
  retry(): void;
}

interface Result<T> {
  key?: string;
  data?: T;
  /** How many writes the result includes. */
  writes: number;
  failed: boolean;
}

/**
 * Runs a read, and again when `key` changes or rows of `kinds` are stored.
 * A screen that is out of sight catches up when it is next shown.
 */
export function useLiveQuery<T>(
  key: string,
  kinds: readonly Kind[],
  load: (read: Reader) => Promise<T>,
): Live<T> & {writes: number} {
  const store = useAppStore();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState<Result<T>>({writes: 0, failed: false});
  const [attempt, setAttempt] = useState(0);
  const latest = useRef({kinds, load});
  latest.current = {kinds, load};

  useEffect(() => {
    const query = latest.current;
    const revision = () =>
      query.kinds.reduce(
        (sum, kind) => sum + (store.getState().writes.revisions[kind] ?? 0),
        0,
      );
    let active = true;
    let queued = false;
    let seen = -1;

    async function run(read: Reader) {
      queued = false;
      seen = revision();
      if (active) {
        const writes = store.getState().writes.count;
        const data = await query.load(read);
        return active && setResult({key, data, writes, failed: false});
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
  key: string,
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
