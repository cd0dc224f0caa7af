import {prayersBehind} from '../../../domain/insights/lists';
import {
  tallyStatuses,
  type LivedPrayer,
} from '../../../domain/insights/prayers';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDayName} from '../../../hooks/useDayName';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Prayer} from '../../../model/basics';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectZoneAt} from '../../../store/selectors';
import {usePalette} from '../../../theme';
import {TaskLine} from '../../time/TaskLine';
import {useFigures} from '../useFigures';
import {STATUS_LOOKS} from '../views/statusLook';
import {LineSheet, type DetailSheetProps} from './LineSheet';

interface PrayerDaysSheetProps extends DetailSheetProps {
  prayer: Prayer;
  weekday?: number;
}

/** Opens that day's review, where its prayers can be corrected. */
export function PrayerDayLine({
  record: {date, status, across},
}: {
  record: LivedPrayer;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const dayName = useDayName();
  const navigation = useAppNavigation();
  const zoneAt = useAppSelector(selectZoneAt);
  const time = (instant: number) => format.time(instant, zoneAt(instant));
  return (
    <TaskLine
      title={dayName(date)}
      detail={
        across
          ? `${across.title} · ${t('insights.between', {from: time(across.start), to: time(across.end)})}`
          : undefined
      }
      figure={t(`mark.${status}`)}
      color={palette[STATUS_LOOKS[status].tone]}
      onPress={() => navigation.navigate('Review', {date})}
    />
  );
}

export function PrayerDaysSheet({
  report,
  prayer,
  weekday,
  onClose,
}: PrayerDaysSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const periodName = usePeriodName();
  const days = prayersBehind(report.activity, prayer, weekday);
  const name = t(`prayer.${prayer}`);
  return (
    <LineSheet
      title={
        weekday === undefined ? name : `${name} · ${format.weekday(weekday)}`
      }
      subtitle={periodName(report.period)}
      summary={figures.statuses(tallyStatuses(days))}
      items={days}
      keyOf={each => each.date}
      renderItem={record => <PrayerDayLine record={record} />}
      onClose={onClose}
    />
  );
}
