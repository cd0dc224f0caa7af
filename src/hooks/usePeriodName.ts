import type {Period} from '../domain/insights/period';
import {useTranslation} from '../i18n/useTranslation';
import {selectToday} from '../store/selectors';
import {useAppSelector, useFormat} from '../queries/useStore';

/** "10 Dec – 6 Jan", with the year if the days end in another than this one. */
export function usePeriodName() {
  const {t} = useTranslation();
  const format = useFormat();
  const year = useAppSelector(selectToday).slice(0, 4);
  return ({from, to}: Period) =>
    t('insights.between', {
      from: format.date(from, 'short'),
      to: format.date(to, to.startsWith(year) ? 'short' : 'year'),
    });
}
