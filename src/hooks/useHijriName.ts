import {hijriDate} from '../domain/time/hijri';
import {useTranslation} from '../i18n/useTranslation';
import type {IsoDate} from '../model/basics';
import {useAppSelector} from '../queries/useStore';
import {selectAlmanac, selectNow} from '../store/selectors';

/**
 * "28 Rajab 1448", with the user's shift. The running day's turns at Maghrib.
 * Null past the calendar's table.
 */
export function useHijriName(date: IsoDate): string | null {
  const {t} = useTranslation();
  const shift = useAppSelector(state => state.settings.hijriShift);
  const evening = useAppSelector(state => {
    const {maghrib, isha} = selectAlmanac(state)?.(date).windows ?? {};
    const now = selectNow(state);
    return Boolean(maghrib && isha && now >= maghrib.adhan && now < isha.end);
  });
  const hijri = hijriDate(date, shift + Number(evening));
  const month = hijri && t('hijri.months').split(',')[hijri.month];
  const name = hijri && t('hijri.date', {...hijri, month});
  return name && evening ? t('hijri.eve', {date: name}) : name;
}
