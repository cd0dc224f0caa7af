import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import type {PrayerLine} from '../../domain/calendar/calendarDays';
import {minutesToClock} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {GUTTER, heightOf} from './grid';

interface HourGutterProps {
  lines: readonly PrayerLine[];
  timeZone: string | undefined;
}

const LINE = 14;
const HOURS = Array.from({length: 23}, (_, index) => (index + 1) * 60);

/** Names the hours, except where a prayer's name needs the room. */
export function HourGutter({lines, timeZone}: HourGutterProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const clear = HOURS.filter(hour =>
    lines.every(line => heightOf(Math.abs(line.minute - hour)) > LINE * 1.6),
  );
  return (
    <View style={styles.gutter}>
      {clear.map(hour => (
        <AppText
          key={hour}
          aria-hidden
          allowFontScaling={false}
          variant="caption"
          tone="muted"
          style={[styles.label, {top: heightOf(hour) - LINE / 2}]}>
          {format.clock(minutesToClock(hour))}
        </AppText>
      ))}
      {lines.map(({window: {prayer, adhan}, minute}) => (
        <AppText
          key={adhan}
          aria-hidden
          allowFontScaling={false}
          variant="captionStrong"
          tone="primary"
          style={[styles.label, {top: Math.max(0, heightOf(minute) - LINE)}]}>
          {`${t(`prayer.${prayer}`)}\n${format.time(adhan, timeZone)}`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: {width: GUTTER},
  label: {
    position: 'absolute',
    right: 2,
    fontSize: 10.5,
    letterSpacing: -0.2,
    lineHeight: LINE,
    textAlign: 'right',
  },
});
