import type {NavigationProp, ParamListBase} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';
import {watchState, type AppStore} from '../../store';
import type {Live} from '../live';
import type {Pause} from '../pause';
import {openSharedQuery, type QuerySpec} from './sharedQuery';

/**
 * One component's view of a shared query, for `useSyncExternalStore`. It shows
 * `previous` until there is a result no older than itself, and rests while its
 * screen is out of sight or paused.
 */
export function followQuery<T>(
  store: AppStore,
  screen: NavigationProp<ParamListBase> | undefined,
  pause: Pause,
  spec: QuerySpec<T>,
  previous?: T,
) {
  const query = openSharedQuery(store, spec);
  let openedAt = query.revision();
  let askedAt: number | undefined;
  let {replacements} = store.getState().writes;
  let live: Live<T> = {data: previous, current: false, failed: false, retry};

  function retry() {
    askedAt = query.revision();
    query.read();
  }

  /** An import or another account's planner must not leave old rows behind. */
  function forgetIfReplaced() {
    if (replacements !== store.getState().writes.replacements) {
      ({replacements} = store.getState().writes);
      openedAt = query.revision();
      live = {...live, data: undefined, current: false};
    }
  }

  function readIfStale() {
    const {data, status, fetchStatus} = query.state();
    // A failed read waits for the next write, or for the user.
    const lastAt = status === 'error' ? askedAt : data?.revision;
    if (fetchStatus === 'idle' && lastAt !== query.revision()) {
      retry();
    }
  }

  function update() {
    forgetIfReplaced();
    if (live.current && (pause.isPaused() || screen?.isFocused() === false)) {
      return;
    }
    readIfStale();
    const {data, status, fetchStatus} = query.state();
    const next = {...live};
    if (fetchStatus === 'idle') {
      next.failed = status === 'error';
    }
    if (data && data.revision >= openedAt) {
      next.data = query.valueOf(data);
      next.current = true;
    }
    live = shallowEqual(live, next) ? live : next;
  }

  // Reading starts now, not after the first frame.
  update();

  return {
    snapshot: () => live,
    subscribe(onChange: () => void) {
      const refresh = () => {
        update();
        onChange();
      };
      const stops = [
        query.subscribe(refresh),
        watchState(store, state => state.writes, refresh),
        pause.subscribe(refresh),
        screen?.addListener('focus', refresh),
      ];
      refresh();
      return () => stops.forEach(stop => stop?.());
    },
  };
}
