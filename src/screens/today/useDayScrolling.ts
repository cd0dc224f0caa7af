import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState, useWindowDimensions} from 'react-native';
import type {ListHandle} from '../../components/lists/List';
import {PRAYERS, type IsoDate, type Prayer} from '../../model/basics';
import type {Task} from '../../model/task';
import {useServices} from '../../queries/useStore';
import type {Entry} from './entries';
import {SLIM_BAR_HEIGHT} from './header/SlimBar';
import {headKey} from './listEntries';

export const HEADER_HEIGHT = 290;
export const ROW_HEIGHT = 56;
/** An entry that starts below this share of the window counts as out of sight. */
const FOLD = 0.7;
/** Long enough for the clock and the day to catch up after a resume. */
const SETTLING_MS = 150;
const JUST_ADDED_MS = 10_000;

/**
 * Brings into sight the running block on opening and resuming, and a task that
 * was just added or restored. `entries` is undefined until the day is loaded.
 */
export function useDayScrolling(
  date: IsoDate,
  entries: readonly Entry[] | undefined,
  newest: Task | undefined,
) {
  const list = useRef<ListHandle>(null);
  const shownBlock = useRef('');
  const {height} = useWindowDimensions();
  const {now} = useServices();
  useScrollToTop(list);

  const topOf = (key: string) =>
    HEADER_HEIGHT +
    ROW_HEIGHT * (entries?.findIndex(entry => entry.key === key) ?? 0);
  const showBlock = (prayer: Prayer, animated = true) =>
    list.current?.scrollToKey(headKey(prayer), {
      animated,
      viewOffset: SLIM_BAR_HEIGHT,
    });
  const restored = entries?.filter(entry => entry.group === 'restored').length;

  const showRunning = useEffectEvent(() => {
    const group = entries?.find(entry => entry.type === 'now')?.group;
    const running = PRAYERS.find(prayer => prayer === group);
    if (entries && shownBlock.current !== `${date}/${running}`) {
      const isFirst = shownBlock.current === '';
      shownBlock.current = `${date}/${running}`;
      if (running && !restored && topOf(headKey(running)) > height * FOLD) {
        showBlock(running, false);
      } else if (!isFirst) {
        list.current?.scrollToTop();
      }
    }
  });
  const loaded = entries !== undefined;
  useEffect(() => showRunning(), [date, loaded]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const resuming = AppState.addEventListener('change', state => {
      timer =
        state === 'active'
          ? setTimeout(() => showRunning(), SETTLING_MS)
          : timer;
    });
    return () => {
      clearTimeout(timer);
      resuming.remove();
    };
  }, []);

  useEffect(() => {
    if (restored) {
      list.current?.scrollToTop();
    }
  }, [restored]);

  const showAdded = useEffectEvent(() => {
    if (newest && now() - newest.createdAt < JUST_ADDED_MS) {
      list.current?.reveal(newest.id);
    }
  });
  useEffect(() => showAdded(), [newest?.id]);

  return {list, showBlock};
}
