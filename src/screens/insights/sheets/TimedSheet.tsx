import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {
  overrunShare,
  type SeriesFinding,
} from '../../../domain/insights/findings/overruns';
import {timedBehind} from '../../../domain/insights/lists';
import {useDayName} from '../../../hooks/useDayName';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useNextOccurrence} from '../../../queries/insights';
import {useAppDispatch, useFormat} from '../../../queries/useStore';
import {lengthenSeries} from '../../../store/tracking/findingActions';
import {LineSheet, type DetailSheetProps} from './LineSheet';
import {OpenableLine} from './OpenableLine';

interface TimedSheetProps extends DetailSheetProps {
  /** Without it, all timed tasks. */
  seriesId?: string;
}

/** How long finished tasks took. For a series, it offers the longer duration. */
export function TimedSheet({report, seriesId, onClose}: TimedSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const periodName = usePeriodName();
  const dispatch = useAppDispatch();
  const next = useNextOccurrence(seriesId);
  const items = timedBehind(report.activity, seriesId);
  const {count, total} = overrunShare(items);
  const series = report.findings.find(
    (each): each is SeriesFinding =>
      each.kind === 'longSeries' && each.seriesId === seriesId,
  );
  const offer = series &&
    next && {...next, ...series, duration: format.duration(series.usualMin)};

  async function lengthen() {
    if (offer && (await dispatch(lengthenSeries(offer.id, offer.usualMin)))) {
      onClose();
    }
  }

  return (
    <LineSheet
      title={series?.title ?? t('insights.timed.title')}
      subtitle={periodName(report.period)}
      summary={t('insights.timed.share', {over: count, total})}
      items={items}
      keyOf={each => each.task.id}
      renderItem={({task, segment, trackedMin}) => (
        <OpenableLine
          task={task}
          detail={`${dayName(segment.date)} · ${t('insights.timed.planned', {duration: format.duration(task.durationMin)})}`}
          figure={format.duration(trackedMin)}
        />
      )}
      footer={
        offer && (
          <Button
            label={t('insights.timed.lengthen', {duration: offer.duration})}
            onPress={lengthen}
          />
        )
      }
      onClose={onClose}>
      {offer && (
        <Banner
          text={t('insights.timed.preview', {
            planned: format.duration(offer.plannedMin),
            duration: offer.duration,
            date: format.date(offer.date),
          })}
        />
      )}
    </LineSheet>
  );
}
