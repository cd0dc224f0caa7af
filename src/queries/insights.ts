import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {
  buildLedger,
  narrowTo,
  type ProjectFilter,
} from '../domain/insights/ledger';
import {
  RANGE_WEEKS,
  covers,
  periodAt,
  reachOf,
} from '../domain/insights/period';
import {buildReport} from '../domain/insights/report';
import {useLiveQuery} from './cache/useLiveQuery';
import {useAppSelector, useServices} from './useStore';
import {loadFacts} from '../services/db/queries/insightQueries';
import {selectNow, selectToday, selectUserId} from '../store/selectors';

const KINDS = [
  'task',
  'timeEntry',
  'pastPlan',
  'prayerLog',
  'pause',
  'placePeriod',
  'mosqueDay',
  'project',
] as const;

const WIDEST = Math.max(...RANGE_WEEKS);
/** Long enough for the first report to be drawn whole. */
const WIDEN_AFTER_MS = 400;

/**
 * Opens on the least data, then loads the widest range, so that switching
 * range and paging within it read nothing. While another period loads, the
 * last one's report stays.
 */
export function useReport(weeks: number, page: number, project: ProjectFilter) {
  const {now} = useServices();
  const focused = useIsFocused();
  const minute = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const userId = useAppSelector(selectUserId);
  const weekStart = useAppSelector(state => state.settings.weekStart);
  const [widened, setWidened] = useState(false);

  const period = periodAt(today, weeks, page);
  const widest = reachOf(periodAt(today, WIDEST, 0));
  const reach =
    widened && covers(widest, reachOf(period)) ? widest : reachOf(period);
  const live = useLiveQuery(['insights', reach, userId], KINDS, async read => ({
    reach,
    ledger: buildLedger(await loadFacts(read, reach, userId), now()),
  }));
  const {data, retry} = live;

  const loaded = data !== undefined;
  useEffect(() => {
    if (loaded) {
      const timer = setTimeout(() => setWidened(true), WIDEN_AFTER_MS);
      return () => clearTimeout(timer);
    }
  }, [loaded]);

  // A running timer and an ending window change the figures with no write.
  const reload = useEffectEvent(
    () => data?.ledger && data.ledger.now < minute && retry(),
  );
  useEffect(() => {
    if (focused) {
      reload();
    }
  }, [focused, minute]);

  const onScreen = useRef(period);
  if (!data || covers(data.reach, reachOf(period))) {
    onScreen.current = period;
  }
  const {from, to} = onScreen.current;
  const whole = data?.ledger;
  const shown = useMemo(() => {
    const ledger = whole && narrowTo(whole, project);
    return (
      ledger && {ledger, report: buildReport(ledger, {from, to}, weekStart)}
    );
  }, [whole, project, from, to, weekStart]);
  return {live, shown};
}
