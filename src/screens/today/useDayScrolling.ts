import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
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
/** The header's notes and banners arrive after the day, and push it down. */
const HEADER_GROWS_FOR_MS = 3000;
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
  const headerHeight = useRef(HEADER_HEIGHT);
  const mayJumpUntil = useRef(0);
  const {height} = useWindowDimensions();
  const {now} = useServices();
  useScrollToTop(list);

  const topOf = (key: string) =>
    headerHeight.current +
    ROW_HEIGHT * (entries?.findIndex(entry => entry.key === key) ?? 0);
  const showBlock = (prayer: Prayer, animated = true) =>
    list.current?.scrollToKey(headKey(prayer), {
      animated,
      viewOffset: SLIM_BAR_HEIGHT,
    });
  const restored = entries?.filter(entry => entry.group === 'restored').length;

  const group = entries?.find(entry => entry.type === 'now')?.group;
  const running = PRAYERS.find(prayer => prayer === group);

  function jumpIfBelowFold() {
    const jumps =
      running && !restored && topOf(headKey(running)) > height * FOLD;
    if (jumps) {
      mayJumpUntil.current = 0;
      showBlock(running, false);
    }
    return jumps;
  }

  function onHeaderHeight(measured: number) {
    headerHeight.current = measured;
    if (now() < mayJumpUntil.current) {
      jumpIfBelowFold();
    }
  }

  const showRunning = useEffectEvent(() => {
    if (entries && shownBlock.current !== `${date}/${running}`) {
      const isFirst = shownBlock.current === '';
      shownBlock.current = `${date}/${running}`;
      mayJumpUntil.current = now() + HEADER_GROWS_FOR_MS;
      if (!jumpIfBelowFold() && !isFirst) {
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

  const [openedAt] = useState(now);
  const showAdded = useEffectEvent(() => {
    const since = Math.max(openedAt, now() - JUST_ADDED_MS);
    if (newest && newest.createdAt >= since) {
      list.current?.reveal(newest.id);
    }
  });
  useEffect(() => showAdded(), [newest?.id]);

  return {list, showBlock, onHeaderHeight};
}
