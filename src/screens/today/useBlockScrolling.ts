import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {
  AppState,
  useWindowDimensions,
  type ScrollView,
  type View,
} from 'react-native';
import {windowAt} from '../../domain/prayer/prayerDay';
import {useAppStore} from '../../queries/useStore';
import {perPrayer, type Prayer} from '../../model/basics';
import {selectAlmanac, selectNow} from '../../store/selectors';
import {space} from '../../theme';

export type BlockScrolling = ReturnType<typeof useBlockScrolling>;

/** A block that starts below this share of the window counts as out of sight. */
const FOLD = 0.75;
/** Long enough for the rows above a block to be drawn. */
const SETTLING = 100;

/** Scrolls Today to a block: on a tap, or to the running one when that is new. */
export function useBlockScrolling() {
  const store = useAppStore();
  const {height} = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useScrollToTop(scroller);

  const [scrolling] = useState(() => {
    const blocks = perPrayer(() => ({current: null as View | null}));
    const topOf = (prayer: Prayer, go: (y: number) => void) =>
      content.current &&
      blocks[prayer].current?.measureLayout(content.current, (_x, y) =>
        go(y - space.sm),
      );
    let shownAdhan = 0;

    function showRunning() {
      const state = store.getState();
      const almanac = selectAlmanac(state);
      const running = almanac && windowAt(almanac, selectNow(state));
      if (running && running.adhan !== shownAdhan) {
        shownAdhan = running.adhan;
        topOf(running.prayer, y => {
          // The morning starts at the top, where carried-over tasks stand.
          const hidden = running.prayer !== 'fajr' && y > height * FOLD;
          scroller.current?.scrollTo({y: hidden ? y : 0, animated: false});
        });
      }
    }

    return {
      scroller,
      content,
      blocks,
      showBlock: (prayer: Prayer) =>
        topOf(prayer, y => scroller.current?.scrollTo({y})),
      showRunning: () => setTimeout(showRunning, SETTLING),
    };
  });
  return scrolling;
}

/** While today is drawn, brings its running block into sight on open and resume. */
export function useRunningBlockInSight(
  {showRunning}: BlockScrolling,
  drawn: boolean,
) {
  useEffect(() => {
    if (drawn) {
      let timer = showRunning();
      const resuming = AppState.addEventListener('change', state => {
        timer = state === 'active' ? showRunning() : timer;
      });
      return () => {
        clearTimeout(timer);
        resuming.remove();
      };
    }
  }, [drawn, showRunning]);
}
