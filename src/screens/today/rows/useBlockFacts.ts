import {sleepsThrough, wakingPart} from '../../../domain/schedule/windowTasks';
import {isRamadan} from '../../../domain/time/hijri';
import {congregationWords} from '../../../i18n/congregation';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Instant} from '../../../model/basics';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectNow} from '../../../store/selectors';
import type {HeadEntry} from '../entries';

/** The line under a block's name: its further times, and how full it is. */
export function useBlockFacts({
  day,
  prayer,
  noTime,
  freeMin,
  done,
  total,
  folded,
}: HeadEntry): string {
  const {t} = useTranslation();
  const format = useFormat();
  const window = day.windows[prayer];
  const asleep = useAppSelector(
    state => freeMin === 0 && sleepsThrough(day, window, selectNow(state)),
  );
  const begun = useAppSelector(state => selectNow(state) >= window.adhan);
  const time = (instant: Instant) => format.time(instant, day.timeZone);
  const fasting =
    (prayer === 'fajr' || prayer === 'maghrib') &&
    isRamadan(day.date, day.hijriShift);

  function load(): string | false {
    if (freeMin === null) {
      return total > 0
        ? t('today.doneOf', {done, total})
        : folded !== null && t('today.over');
    }
    const waking = wakingPart(day, window);
    if (freeMin > 0) {
      const duration = format.duration(freeMin);
      return t(
        waking.end < window.end ? 'today.freeBeforeSleep' : 'today.free',
        {duration},
      );
    }
    // Whoever reads the running block is awake, on a night shift or for suhoor.
    return !noTime && (asleep ? !begun && t('today.asleep') : t('today.full'));
  }

  return [
    // With its time, or the sunrise beside it would seem to be meant.
    fasting &&
      (prayer === 'fajr'
        ? t('today.suhoorAt', {time: time(window.adhan)})
        : t('today.iftar')),
    window.estimated && t('today.estimated'),
    ...congregationWords(day, prayer, time),
    prayer === 'fajr' && t('today.sunrise', {time: time(day.sunrise)}),
    load(),
  ]
    .filter(Boolean)
    .join(' · ');
}
