import type {PrayerWindow} from '../domain/prayer/prayerDay';
import {useTranslation} from '../i18n/useTranslation';

/** Names a day's prayer: Friday's Dhuhr is Jumu'ah. */
export function usePrayerName() {
  const {t} = useTranslation();
  return ({
    prayer,
    isJumuah,
  }: Pick<PrayerWindow, 'prayer' | 'isJumuah'>): string =>
    isJumuah ? t('jumuah') : t(`prayer.${prayer}`);
}
