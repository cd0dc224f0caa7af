import {useTranslation} from 'react-i18next';
import {hijriDate} from '../domain/time/hijri';
import type {IsoDate} from '../model/basics';
import {useAppSelector} from '../queries/useStore';

/** "28 Rajab 1448", with the user's shift. Null past the calendar's table. */
export function useHijriName(date: IsoDate): string | null {
  const {t} = useTranslation();
  const shift = useAppSelector(state => state.settings.hijriShift);
  const hijri = hijriDate(date, shift);
  const month = hijri && t('hijri.months').split(',')[hijri.month];
  return hijri && t('hijri.date', {...hijri, month});
}
