import type {PrayerWindow} from '../../domain/prayer/prayerDay';
import type {Block} from '../../domain/schedule/dayLayout';
import {i18n} from '../../i18n';
import type {Instant} from '../../model/basics';

export const prayerName = ({prayer, isJumuah}: PrayerWindow) =>
  isJumuah ? i18n.t('jumuah') : i18n.t(`prayer.${prayer}`);

/** "Pray Dhuhr 14:00" or "No time for Dhuhr"; null while nothing is in the way. */
export function slotWords(
  {window, slot}: Block,
  time: (instant: Instant) => string,
): string | null {
  const words = {prayer: prayerName(window), time: time(slot.start)};
  return slot.state === 'usual'
    ? null
    : i18n.t(
        slot.state === 'moved' ? 'reminders.movedSlot' : 'today.noTimeFor',
        words,
      );
}
