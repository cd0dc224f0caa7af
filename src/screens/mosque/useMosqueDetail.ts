import {dateAt} from '../../domain/time/zones';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import type {Mosque} from '../../model/mosque';

/** The line under a mosque's name: its city, and when it last published. */
export function useMosqueDetail() {
  const {t} = useTranslation();
  const format = useFormat();
  return ({city, publishedAt, timeZone}: Mosque) =>
    publishedAt === null
      ? t('mosque.neverPublished', {city})
      : t('mosque.published', {
          city,
          date: format.date(dateAt(publishedAt, timeZone), 'year'),
        });
}
