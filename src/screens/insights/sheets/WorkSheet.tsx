import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {within, type Activity} from '../../../domain/insights/activity';
import {workBehind} from '../../../domain/insights/lists';
import type {Occasion} from '../../../domain/insights/nextOccasion';
import {periodBefore} from '../../../domain/insights/period';
import {sumOf} from '../../../domain/insights/tally';
import type {Piece} from '../../../domain/insights/work';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useProjects} from '../../../queries/projects';
import {useFormat} from '../../../queries/useStore';
import {useMomentName} from '../../time/useMomentName';
import type {WorkDetail} from '../detail';
import {useFigures} from '../useFigures';
import {LineSheet, type DetailSheetProps} from './LineSheet';
import {OpenableLine} from './OpenableLine';

interface WorkSheetProps extends DetailSheetProps {
  detail: WorkDetail;
  /** All that was read, as a week or the period before lies outside the report. */
  activity: Activity;
  onPlan(occasion: Occasion): void;
}

function WorkLine({
  piece: {task, segment, entry, start, amount},
}: {
  piece: Piece;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const momentName = useMomentName();
  const {date, day, prayer} = segment;
  const detail = entry
    ? t('insights.between', {
        from: momentName(entry.start, day.timeZone, date),
        to:
          entry.end === null
            ? t('time.running')
            : format.time(entry.end, day.timeZone),
      })
    : `${momentName(start, day.timeZone, date)} · ${t(`prayer.${prayer}`)}`;
  return (
    <OpenableLine
      task={task}
      detail={detail}
      figure={entry ? format.duration(amount) : undefined}
    />
  );
}

const totalOf = (pieces: readonly Piece[]) =>
  sumOf(pieces.map(piece => piece.amount));

export function WorkSheet({
  report,
  activity,
  detail,
  onPlan,
  onClose,
}: WorkSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const periodName = usePeriodName();
  const {byId} = useProjects();
  const {metric, prayers, weekdays, hour, project, week, occasion} = detail;
  const period = week ?? report.period;
  const lines = workBehind(within(activity, period), metric, detail);
  const amount = totalOf(lines);
  const before =
    !week &&
    report.previous &&
    totalOf(workBehind(within(activity, periodBefore(period)), metric, detail));

  const names = [
    prayers && t('insights.after', {prayer: figures.prayerNames(prayers)}),
    weekdays && figures.weekdayNames(weekdays),
    hour !== undefined && figures.hour(hour),
    project && (byId.get(project)?.name ?? t('common.noProject')),
  ].filter(Boolean);
  const summary =
    names.length > 0
      ? t('insights.partOf', {
          part: metric === 'done' ? amount : format.duration(amount),
          whole: figures.exact(metric, report[metric].total),
        })
      : figures.exact(metric, amount);

  return (
    <LineSheet
      title={names.join(' · ') || t(`insights.metric.${metric}`)}
      subtitle={periodName(period)}
      summary={summary}
      items={lines}
      keyOf={({entry, task}) => (entry ?? task).id ?? ''}
      renderItem={piece => <WorkLine piece={piece} />}
      footer={
        occasion && (
          <Button
            label={
              'prayer' in occasion
                ? t('insights.planAfter', {
                    prayer: t(`prayer.${occasion.prayer}`),
                  })
                : t('insights.planOn', {
                    weekday: format.weekday(occasion.weekday),
                  })
            }
            onPress={() => onPlan(occasion)}
          />
        )
      }
      onClose={onClose}>
      {typeof before === 'number' && (
        <AppText variant="small" tone="muted">
          {t('insights.before', {value: figures.exact(metric, before)})}
        </AppText>
      )}
    </LineSheet>
  );
}
