import {dateAt} from '../../domain/time/zones';
import {useTranslation} from '../../i18n/useTranslation';
import type {WorkCalendar} from '../../model/workCalendar';
import {useFormat} from '../../queries/useStore';

/** When a calendar's events were last read, in words. */
export function useReadTime() {
  const {t} = useTranslation();
  const format = useFormat();
  return ({readAt}: WorkCalendar) =>
    t('workCalendar.when', {
      date: format.date(dateAt(readAt, format.timeZone), 'year'),
      time: format.time(readAt),
    });
}
