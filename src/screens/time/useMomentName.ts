import {weekdayOf} from '../../domain/time/dates';
import {dateAt} from '../../domain/time/zones';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import type {Instant, IsoDate} from '../../model/basics';
import {useFormat} from '../../queries/useStore';

/** "Saturday night, 02:53" after midnight on a day that runs until Fajr. Else null. */
export function useNightName() {
  const {t} = useTranslation();
  const format = useFormat();
  return (instant: Instant, timeZone: string, day: IsoDate) =>
    dateAt(instant, timeZone) > day
      ? t('time.night', {
          weekday: format.weekday(weekdayOf(day)),
          time: format.time(instant, timeZone),
        })
      : null;
}

/** Names a time with the Fajr-to-Fajr day that it counts for. */
export function useMomentName() {
  const format = useFormat();
  const dayName = useDayName();
  const nightName = useNightName();
  return (instant: Instant, timeZone: string, day: IsoDate) => {
    const night = nightName(instant, timeZone, day);
    // An entry that ran through Fajr began on the clock's day before.
    return night
      ? `${format.date(day, 'short')} · ${night}`
      : `${dayName(dateAt(instant, timeZone))} · ${format.time(instant, timeZone)}`;
  };
}
