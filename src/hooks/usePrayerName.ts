import type {PrayerWindow} from '../domain/prayer/prayerDay';
import {useTranslation} from '../i18n/useTranslation';
import type {IsoDate, Prayer} from '../model/basics';
import {useAppSelector} from '../queries/useStore';
import {selectAlmanac} from '../store/selectors';

/** Names a day's prayer: Friday's Dhuhr is Jumu'ah. */
export function usePrayerName() {
  const {t} = useTranslation();
  return ({
    prayer,
    isJumuah,
  }: Pick<PrayerWindow, 'prayer' | 'isJumuah'>): string =>
    isJumuah ? t('jumuah') : t(`prayer.${prayer}`);
}

/** The same, for a caller that has a date and no window. */
export function usePrayerNameOn() {
  const prayerName = usePrayerName();
  const almanac = useAppSelector(selectAlmanac);
  return (date: IsoDate, prayer: Prayer) =>
    prayerName(almanac?.(date).windows[prayer] ?? {prayer, isJumuah: false});
}

/** Names an adhan. Friday's is Dhuhr's once Jumu'ah is known to have times of its own. */
export function useAdhanName() {
  const prayerName = usePrayerName();
  const almanac = useAppSelector(selectAlmanac);
  return (date: IsoDate, prayer: Prayer) => {
    const day = almanac?.(date);
    return prayerName(
      day?.jumuah.length === 0
        ? day.windows[prayer]
        : {prayer, isJumuah: false},
    );
  };
}
