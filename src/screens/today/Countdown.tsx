import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import type {PrayerWindow} from '../../domain/prayer/prayerDay';
import {minutesBetween} from '../../domain/time/dates';
import {useCompact} from '../../hooks/useCompact';
import {useSecond} from '../../hooks/useSecond';
import {useFormat} from '../../queries/useStore';

interface CountdownProps {
  next: PrayerWindow;
}

/** The only part of Today that is drawn every second. */
export function Countdown({next}: CountdownProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const compact = useCompact();
  const now = useSecond();
  const prayer = t(`prayer.${next.prayer}`);
  return (
    <AppText
      role="timer"
      aria-label={t('today.countdown', {
        prayer,
        time: format.duration(minutesBetween(now, next.adhan)),
      })}
      variant={compact ? 'heading' : 'title'}
      tone="onHero"
      maxFontSizeMultiplier={1.4}
      style={styles.digits}>
      {t('today.countdown', {prayer, time: format.stopwatch(next.adhan - now)})}
    </AppText>
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
