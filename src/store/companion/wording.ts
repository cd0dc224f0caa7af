import type {Wording} from '../../domain/companion/buildSnapshot';
import type {PrayerDay, PrayerWindow} from '../../domain/prayer/prayerDay';
import {congregationTime} from '../../domain/schedule/anchors';
import {zoneOffset} from '../../domain/time/zones';
import {i18n} from '../../i18n';
import {prayerName, slotWords} from '../background/slotWords';
import type {AppState} from '../index';
import {selectFormat} from '../selectors';

export function wordingOf(state: AppState): Wording {
  const t = i18n.getFixedT(state.settings.locale);
  const {time} = selectFormat(state);

  function congregation(window: PrayerWindow, day: PrayerDay) {
    const {isJumuah, iqama, jamaa, estimated} = window;
    const gathering = time(congregationTime(day, window), day.timeZone);
    if (isJumuah && day.jumuah.length > 0) {
      return t('companion.sitting', {time: gathering});
    }
    if (iqama || jamaa) {
      return t(iqama ? 'today.iqama' : 'today.jamaa', {time: gathering});
    }
    const source = day.source === 'unavailable' ? 'calculated' : day.source;
    const tag = t(`source.${source}`);
    return estimated ? `${tag}, ${t('today.estimated')}` : tag;
  }

  return {
    texts: {
      openApp: t('companion.openApp'),
      waiting: t('companion.waiting'),
      allDone: t('companion.allDone'),
    },
    carried: t('backlog.carried'),
    noRoom: t('today.noRoom'),
    moreOnPhone: t('companion.moreOnPhone'),
    time,
    name: prayerName,
    clash: (block, day) => slotWords(block, at => time(at, day.timeZone)),
    detail(window, day) {
      const call = congregation(window, day);
      const own = zoneOffset(window.adhan, state.clock.device.timeZone);
      const zone = day.timeZone.replace(/.*\//, '').replace(/_/g, ' ');
      return zoneOffset(window.adhan, day.timeZone) === own
        ? call
        : `${call} · ${t('companion.zone', {zone})}`;
    },
  };
}
