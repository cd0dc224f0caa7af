import type {Wording} from '../../domain/companion/buildSnapshot';
import type {PrayerDay, PrayerWindow} from '../../domain/prayer/prayerDay';
import {zoneOffset} from '../../domain/time/zones';
import {i18n} from '../../i18n';
import type {AppState} from '../index';
import {selectFormat} from '../selectors';

export function wordingOf(state: AppState): Wording {
  const {locale, jumuahSitting} = state.settings;
  const t = i18n.getFixedT(locale);
  const {time} = selectFormat(state);

  function congregation(window: PrayerWindow, {jumuah, source}: PrayerDay) {
    const {prayer, iqama, jamaa, estimated} = window;
    const sitting = jumuah[jumuahSitting] ?? jumuah[0];
    if (prayer === 'dhuhr' && sitting) {
      return `${t('jumuah')} ${time(sitting)}`;
    }
    if (iqama) {
      return t('today.iqama', {time: time(iqama)});
    }
    if (jamaa) {
      return t('today.jamaa', {time: time(jamaa)});
    }
    const tag = t(source === 'mosque' ? 'source.mosque' : 'source.calculated');
    return estimated ? `${tag}, ${t('today.estimated')}` : tag;
  }

  return {
    texts: {
      openApp: t('companion.openApp'),
      waiting: t('companion.waiting'),
      allDone: t('companion.allDone'),
    },
    carried: t('backlog.carried'),
    moreOnPhone: t('companion.moreOnPhone'),
    time,
    name: window => t(`prayer.${window.prayer}`),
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
