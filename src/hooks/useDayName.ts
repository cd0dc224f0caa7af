import {daysBetween} from '../domain/time/dates';
import {useTranslation} from '../i18n/useTranslation';
import type {IsoDate} from '../model/basics';
import {selectToday} from '../store/selectors';
import {useAppSelector, useFormat} from '../queries/useStore';

const NEAR_DAYS = ['day.yesterday', 'day.today', 'day.tomorrow'] as const;

/** Names a date: "Tomorrow", "Fri 8 Jan", or with the year if it differs. */
export function useDayName() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  return (date: IsoDate): string => {
    const near = NEAR_DAYS[daysBetween(today, date) + 1];
    const thisYear = date.slice(0, 4) === today.slice(0, 4);
    return near ? t(near) : format.date(date, thisYear ? 'weekday' : 'year');
  };
}
