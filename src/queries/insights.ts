import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {
  buildActivity,
  within,
  type ProjectFilter,
} from '../domain/insights/activity';
import {COMING_DAYS, layOutComingDays} from '../domain/insights/comingDays';
import {plansByPrayer} from '../domain/insights/figures';
import {slippingWindow} from '../domain/insights/findings/slips';
import {
  RANGE_WEEKS,
  covers,
  ownDaysOf,
  periodAt,
  reachOf,
  type Period,
} from '../domain/insights/period';
import {reportsOn} from '../domain/insights/reportsOn';
import {DAY, addDays} from '../domain/time/dates';
import type {Instant, IsoDate} from '../model/basics';
import type {Reader} from '../services/db/engine/reader';
import {
  loadFacts,
  loadNextOccurrence,
} from '../services/db/queries/insightQueries';
import type {Viewer} from '../services/db/queries/timeQueries';
import {selectNow, selectPlanContext, selectToday} from '../store/selectors';
import {selectViewer} from '../store/tracking/viewer';
import {useLiveQuery} from './cache/useLiveQuery';
import {useDayRows} from './day';
import {useAppSelector, useServices} from './useStore';

const KINDS = [
  'task',
  'timeEntry',
  'pastPlan',
  'prayerLog',
  'pause',
  'placePeriod',
  'mosqueDay',
  'project',
  'calendarEvent',
] as const;

const WIDEST = Math.max(...RANGE_WEEKS);
/** Long enough for the first report to be drawn whole. */
const WIDEN_AFTER_MS = 250;

/**
 * Opens on the period's own days. Once in sight it reads the widest range and
 * the one before, so that switching range and paging within it read nothing.
 */
function useReports(period: Period) {
  const {now} = useServices();
  const focused = useIsFocused();
  const minute = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const viewer = useAppSelector(selectViewer);
  const weekStart = useAppSelector(state => state.settings.weekStart);
  const [widened, setWidened] = useState(false);

  const widest = periodAt(today, WIDEST, 0);
  const isRecent = covers(reachOf(widest), reachOf(period));
  const reach = widened
    ? reachOf(isRecent ? widest : period)
    : ownDaysOf(period);
  const live = useLiveQuery(
    ['insights', reach, viewer, weekStart],
    KINDS,
    async read => {
      const readAt = now();
      const activity = buildActivity(
        await loadFacts(read, reach, viewer),
        readAt,
      );
      const reportOn = activity && reportsOn(activity, weekStart);
      if (widened && isRecent) {
        reportOn?.(widest, null);
      }
      return {reach, readAt, reportOn};
    },
  );
  const {data, retry} = live;

  const loaded = data !== undefined;
  useEffect(() => {
    if (loaded && focused) {
      const timer = setTimeout(() => setWidened(true), WIDEN_AFTER_MS);
      return () => clearTimeout(timer);
    }
  }, [loaded, focused]);

  // A running timer and an ending window change the figures with no write.
  const reload = useEffectEvent(() => data && data.readAt < minute && retry());
  useEffect(() => {
    if (focused) {
      reload();
    }
  }, [focused, minute]);
  return live;
}

/** While another period loads, the last one's report stays. Null without a place. */
export function useReport(weeks: number, page: number, project: ProjectFilter) {
  const wanted = periodAt(useAppSelector(selectToday), weeks, page);
  const live = useReports(wanted);
  const {data} = live;

  const [last, setLast] = useState(wanted);
  const isRead = !data || covers(data.reach, ownDaysOf(wanted));
  const {from, to} = isRead ? wanted : last;
  if (from !== last.from || to !== last.to) {
    setLast({from, to});
  }
  return {live, shown: data?.reportOn && data.reportOn({from, to}, project)};
}

/** The days that findings can change, laid out. Undefined while they load. */
export function useComingDays() {
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const context = useAppSelector(selectPlanContext);
  const rows = useDayRows(today, addDays(today, COMING_DAYS - 1)).data;
  return rows && context
    ? layOutComingDays(rows, context, today, now)
    : undefined;
}

/** A series' first open occurrence after today. */
export function useNextOccurrence(seriesId: string | undefined) {
  const today = useAppSelector(selectToday);
  const {hijriShift} = useAppSelector(selectViewer);
  return useLiveQuery(
    ['nextOccurrence', seriesId, today, hijriShift],
    ['task'],
    async read =>
      seriesId ? loadNextOccurrence(read, seriesId, today, hijriShift) : null,
  ).data;
}

/** With this many, four weeks tell enough, and twelve would be slow to read. */
const PLENTY_PLANNED = 200;

async function loadRecentSlip(
  read: Reader,
  today: IsoDate,
  viewer: Viewer,
  now: Instant,
) {
  for (const weeks of RANGE_WEEKS) {
    const period = periodAt(today, weeks, 0);
    const activity = buildActivity(await loadFacts(read, period, viewer), now);
    const [slip] = activity
      ? slippingWindow(plansByPrayer(within(activity, period)))
      : [];
    if (slip || (activity?.commitments.length ?? 0) >= PLENTY_PLANNED) {
      return slip ?? null;
    }
  }
  return null;
}

/** Where plans slip. Ticks do not renew it, so that the editor reads it once a day. */
export function useRecentSlip() {
  const {now} = useServices();
  const today = useAppSelector(selectToday);
  const viewer = useAppSelector(selectViewer);
  return useLiveQuery(
    ['recentSlip', today, viewer],
    ['placePeriod'],
    read => loadRecentSlip(read, today, viewer, now()),
    {keptMs: DAY},
  ).data;
}
