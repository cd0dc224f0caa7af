import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {ChartText} from './charts/ChartText';
import type {Band} from '../../domain/insights/windows';
import {minutesToClock} from '../../domain/time/dates';
import {useFormat} from '../../queries/useStore';
import type {Prayer} from '../../model/basics';
import {usePalette, type Tone} from '../../theme';

interface BandsProps {
  bands: readonly Band[];
}

/** Neighbours never share a tone. */
const TONES: Record<Prayer, Tone> = {
  fajr: 'accent',
  dhuhr: 'heading',
  asr: 'accent',
  maghrib: 'warningFill',
  isha: 'heading',
};
/** How many minutes of the clock one letter of a band's name takes up. */
const MINUTES_A_LETTER = 48;
const STRIP = 20;

const percent = (minutes: number) => `${(100 * minutes) / (24 * 60)}%` as const;

function BandFills({bands, opacity}: BandsProps & {opacity: number}) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {bands.map(({prayer, from, to}) => (
        <Rect
          key={from}
          x={percent(from)}
          width={percent(to - from)}
          height="100%"
          fill={palette[TONES[prayer]]}
          fillOpacity={opacity}
        />
      ))}
    </Svg>
  );
}

/** The windows as faint stripes that fill the parent, behind the hours' bars. */
export function BandBackdrop({bands}: BandsProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <BandFills bands={bands} opacity={0.06} />
    </View>
  );
}

export function BandStrip({bands}: BandsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const spoken = bands.map(({prayer, from, to}) => {
    const [start, end] = [from, to].map(minutes =>
      format.clock(minutesToClock(minutes)),
    );
    return `${t(`prayer.${prayer}`)} ${t('insights.between', {from: start, to: end})}`;
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('insights.spokenBands', {bands: spoken.join(', ')})}
      style={styles.strip}>
      <BandFills bands={bands} opacity={0.2} />
      {bands.map(({prayer, from, to}) => {
        const name = t(`prayer.${prayer}`);
        const letters = Math.floor((to - from) / MINUTES_A_LETTER);
        return (
          <ChartText
            key={from}
            tone="heading"
            style={[styles.name, {width: percent(to - from)}]}>
            {letters >= name.length
              ? name
              : name.slice(0, Math.min(1, letters))}
          </ChartText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: STRIP,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
  },
  name: {textAlign: 'center', fontSize: 11},
});
