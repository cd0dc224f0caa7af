import {useMemo} from 'react';
import {
  buildLedger,
  narrowTo,
  type ProjectFilter,
} from '../../domain/insights/ledger';
import {reachOf, type Period} from '../../domain/insights/period';
import {buildReport} from '../../domain/insights/report';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector, useServices} from '../../hooks/useStore';
import {loadFacts} from '../../services/db/insightQueries';
import {selectUserId} from '../../store/selectors';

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

/** The report stays the last period's until the new one is loaded. */
export function useReport(period: Period, project: ProjectFilter) {
  const {now} = useServices();
  const userId = useAppSelector(selectUserId);
  const weekStart = useAppSelector(state => state.settings.weekStart);
  const live = useLiveQuery(
    `${period.from}/${period.to}/${userId}`,
    KINDS,
    async read => ({
      period,
      ledger: buildLedger(
        await loadFacts(read, reachOf(period), userId),
        now(),
      ),
    }),
  );
  const {data} = live;
  const shown = useMemo(() => {
    const ledger = data?.ledger && narrowTo(data.ledger, project);
    return (
      ledger && {ledger, report: buildReport(ledger, data.period, weekStart)}
    );
  }, [data, project, weekStart]);
  return {live, shown};
}
