import {AppText} from '../../../components/basics/AppText';
import {useMosqueWidth} from '../../../components/prayer/HeroArt';
import {
  nextPrayer,
  windowAt,
  type Almanac,
} from '../../../domain/prayer/prayerDay';
import {congregationTime} from '../../../domain/schedule/anchors';
import type {PrayerSlot} from '../../../domain/schedule/dayLayout';
import {isRamadan} from '../../../domain/time/hijri';
import {dateAt} from '../../../domain/time/zones';
import {useDayName} from '../../../hooks/useDayName';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Instant, IsoDate} from '../../../model/basics';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectNow} from '../../../store/selectors';

export interface HeroLinesProps {
  almanac: Almanac;
  date: IsoDate;
  /** The running prayer's slot, while that prayer is unmarked. */
  slotState?: PrayerSlot['state'];
  slotStart?: Instant;
}

/** Under the countdown: the prayer that is still to be prayed, and the next call. */
export function HeroLines({
  almanac,
  date,
  slotState,
  slotStart = 0,
}: HeroLinesProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const prayerName = usePrayerName();
  const marginRight = useMosqueWidth();
  const now = useAppSelector(selectNow);
  const mosqueName = useAppSelector(state => state.settings.mosque?.name);
  const running = windowAt(almanac, now);

  function unmarked(): string | null {
    const prayer = prayerName(running);
    if (!slotState || now >= running.lastsUntil) {
      return null;
    }
    if (slotState === 'noTime') {
      return t('today.noTimeFor', {prayer});
    }
    return (slotState === 'moved' || running.isJumuah) && slotStart >= now
      ? t('today.unmarked.moved', {prayer, time: format.time(slotStart)})
      : t(
          running.prayer === 'fajr'
            ? 'today.unmarked.fajr'
            : 'today.unmarked.usual',
          {prayer, time: format.time(running.lastsUntil)},
        );
  }

  const first = unmarked();
  const next = nextPrayer(almanac, now);
  const day = almanac(next.date);
  const {source, hijriShift} = day;
  const call =
    next.isJumuah && day.jumuah.length > 0
      ? 'sitting'
      : ((['iqama', 'jamaa'] as const).find(each => next[each]) ?? 'adhan');
  // After midnight nobody calls the coming Fajr tomorrow's.
  const thisMorning =
    next.date !== running.date && next.date === dateAt(now, day.timeZone);
  const fast = {fajr: t('today.suhoor'), maghrib: t('today.iftar')}[
    next.prayer as string
  ];
  const facts = [
    next.date !== date && !thisMorning && dayName(next.date),
    fast && isRamadan(next.date, hijriShift) && fast,
    call === 'sitting' && prayerName(next),
    t(`today.${call}`, {time: format.time(congregationTime(day, next))}),
    source === 'mosque' && mosqueName,
  ].filter(Boolean);
  // The strip below already has the bare adhan.
  const tellsMore = call !== 'adhan' || facts.length > 1;

  return [(!first || tellsMore) && facts.join(' · '), first]
    .filter(Boolean)
    .map((line, index) => (
      <AppText key={index} variant="small" tone="onHero" style={{marginRight}}>
        {line}
      </AppText>
    ));
}
