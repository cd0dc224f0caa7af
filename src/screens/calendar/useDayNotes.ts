import {
  withoutTime,
  type CalendarDay,
} from '../../domain/calendar/calendarDays';
import {usePrayerName} from '../../hooks/usePrayerName';
import {useTranslation} from '../../i18n/useTranslation';

/** What a day's marks mean, for a screen reader. */
export function useDayNotes() {
  const {t} = useTranslation();
  const prayerName = usePrayerName();
  return (day: CalendarDay): string[] => [
    ...withoutTime(day).map(window =>
      t('today.noTimeFor', {prayer: prayerName(window)}),
    ),
    ...day.allDay.map(event => event.title),
    ...(day.noRoom.length > 0
      ? [t('calendar.noRoom', {count: day.noRoom.length})]
      : []),
    ...(day.source === 'unavailable' ? [t('source.unavailable')] : []),
  ];
}
