import type {PrayerDay} from '../domain/prayer/prayerDay';
import type {Instant, Prayer} from '../model/basics';
import {i18n} from './index';

/** When the mosque gathers for a prayer: its Jumu'ah, jamaa and iqama. */
export function congregationWords(
  {windows, jumuah}: PrayerDay,
  prayer: Prayer,
  time: (instant: Instant) => string,
): string[] {
  const {jamaa, iqama, isJumuah} = windows[prayer];
  const sittings = jumuah.map(at => time(at)).join(', ');
  return [
    prayer === 'dhuhr' &&
      jumuah.length > 0 &&
      // Under the heading "Jumu'ah 12:38", the name must not get a second time.
      (isJumuah
        ? i18n.t('today.sitting', {time: sittings})
        : `${i18n.t('jumuah')} ${sittings}`),
    jamaa && i18n.t('today.jamaa', {time: time(jamaa)}),
    iqama && i18n.t('today.iqama', {time: time(iqama)}),
  ].filter(words => typeof words === 'string');
}
