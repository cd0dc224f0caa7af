import {NavigationContext} from '@react-navigation/native';
import {useContext, useState, useSyncExternalStore} from 'react';
import type {Kind, Rows} from '../../model/entities';
import type {Reader} from '../../services/db/engine/reader';
import type {AppStore} from '../../store';
import type {Live} from '../live';
import {PauseContext} from '../pause';
import {useAppStore} from '../useStore';
import {followQuery} from './followQuery';
import {openSharedQuery, type QueryKey, type QuerySpec} from './sharedQuery';

function useFollowed<T>(spec: QuerySpec<T>): Live<T> {
  const store = useAppStore();
  const screen = useContext(NavigationContext);
  const pause = useContext(PauseContext);
  const key = JSON.stringify(spec.key);
  const follow = (previous?: T) => ({
    key,
    ...followQuery(store, screen, pause, spec, previous),
  });
  const [followed, setFollowed] = useState(follow);
  if (followed.key !== key) {
    setFollowed(follow(followed.snapshot().data));
  }
  const live = useSyncExternalStore(followed.subscribe, followed.snapshot);
  return followed.key === key ? live : {...live, current: false};
}

/**
 * Runs a read, and again when `key` changes or rows of `kinds` are stored.
 * Readers of one key share its result, so `kinds` must name all that it reads.
 * A screen that is out of sight catches up when it is next shown.
 */
export const useLiveQuery = <T>(
  key: QueryKey,
  kinds: readonly Kind[],
  load: (read: Reader) => Promise<T>,
  {keptMs}: {keptMs?: number} = {},
) => useFollowed({key, kinds, load, keptMs, isRows: false});

/**
 * A live query for rows, which shows the user's changes before they are
 * stored. The result may thus hold deleted rows and rows that the query would
 * not have found, so filter it.
 */
export const useLiveRows = <K extends Kind>(
  key: QueryKey,
  kinds: readonly K[],
  load: (read: Reader) => Promise<Rows<K>>,
) => useFollowed({key, kinds, load, isRows: true});

/** Fills the cache, so that `useLiveRows` has these rows in its first render. */
export const readRowsAhead = <K extends Kind>(
  store: AppStore,
  key: QueryKey,
  kinds: readonly K[],
  load: (read: Reader) => Promise<Rows<K>>,
) => openSharedQuery(store, {key, kinds, load, isRows: true}).read();
