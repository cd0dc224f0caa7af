import type {PrayerDay} from '../domain/prayer/prayerDay';
import type {Instant, Prayer} from '../model/basics';
import {i18n} from './index';

/** When the mosque gathers for a prayer: its Jumu'ah, jamaa and iqama. */
export function congregationWords(
  {windows, jumuah}: PrayerDay,
  prayer: Prayer,
  time: (instant: Instant) => string,
): string[] {
  const {jamaa, iqama} = windows[prayer];
  return [
    prayer === 'dhuhr' &&
      jumuah.length > 0 &&
      `${i18n.t('jumuah')} ${jumuah.map(at => time(at)).join(', ')}`,
    jamaa && i18n.t('today.jamaa', {time: time(jamaa)}),
    iqama && i18n.t('today.iqama', {time: time(iqama)}),
  ].filter(words => typeof words === 'string');
}
