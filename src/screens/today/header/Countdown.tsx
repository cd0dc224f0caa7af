import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {nextPrayer, type Almanac} from '../../../domain/prayer/prayerDay';
import {minutesBetween} from '../../../domain/time/dates';
import {useCompact} from '../../../hooks/useCompact';
import {useAdhanName} from '../../../hooks/usePrayerName';
import {useSecond} from '../../../hooks/useSecond';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';

interface CountdownProps {
  almanac: Almanac;
  slim?: boolean;
}

/** The only part of Today that is drawn every second. */
export function Countdown({almanac, slim}: CountdownProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const size = useCompact() ? 'heading' : 'title';
  const now = useSecond();
  const next = nextPrayer(almanac, now);
  const prayer = useAdhanName()(next.date, next.prayer);
  return (
    <AppText
      role={slim ? undefined : 'timer'}
      aria-label={
        slim
          ? undefined
          : t('today.countdown', {
              prayer,
              time: format.duration(minutesBetween(now, next.adhan)),
            })
      }
      variant={slim ? 'strong' : size}
      tone="onHero"
      maxFontSizeMultiplier={1.4}
      style={styles.digits}>
      {t('today.countdown', {prayer, time: format.stopwatch(next.adhan - now)})}
    </AppText>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
