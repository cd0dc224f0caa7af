import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {batchesBehind} from '../../../domain/insights/lists';
import {plannedEnds} from '../../../domain/insights/plannedEnds';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useDayRows} from '../../../queries/day';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../../queries/useStore';
import {selectPlanContext, selectZoneAt} from '../../../store/selectors';
import {countAtPlannedTimes} from '../../../store/tracking/findingActions';
import {useMomentName} from '../../time/useMomentName';
import {LineSheet, type DetailSheetProps} from './LineSheet';
import {OpenableLine} from './OpenableLine';

/** The tasks that were ticked in a batch, with the times at which they would count. */
export function BatchSheet({report, onClose}: DetailSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const periodName = usePeriodName();
  const momentName = useMomentName();
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectPlanContext);
  const zoneAt = useAppSelector(selectZoneAt);
  const {period, activity, done} = report;
  const rows = useDayRows(period.from, period.to).data;
  const batched = batchesBehind(activity);
  const ends = rows && context && plannedEnds(batched, rows, context);

  async function recount() {
    if (ends && (await dispatch(countAtPlannedTimes(ends)))) {
      onClose();
    }
  }

  return (
    <LineSheet
      title={t('insights.outcome.inBatch')}
      subtitle={periodName(period)}
      summary={t('insights.finding.tasks', {
        part: batched.length,
        total: done.total,
      })}
      items={batched}
      keyOf={each => each.task.id}
      renderItem={({task, date}) => {
        const tick = task.completedAt ?? 0;
        const end = ends?.get(task.id);
        return (
          <OpenableLine
            task={task}
            detail={momentName(tick, zoneAt(tick), date)}
            figure={
              end === undefined
                ? undefined
                : `→ ${format.time(end, zoneAt(end))}`
            }
          />
        );
      }}
      footer={
        ends &&
        ends.size > 0 && (
          <Button
            label={t('insights.batch.confirm', {count: ends.size})}
            onPress={recount}
          />
        )
      }
      onClose={onClose}>
      <AppText variant="small" tone="muted">
        {t('insights.batch.text')}
      </AppText>
    </LineSheet>
  );
}
