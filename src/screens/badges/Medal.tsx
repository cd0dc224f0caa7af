import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {AppText} from '../../components/basics/AppText';
import {Icon} from '../../components/basics/Icon';
import {dateAt} from '../../domain/time/zones';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import type {Instant} from '../../model/basics';
import {space, usePalette} from '../../theme';

interface MedalProps {
  days: number;
  earnedAt?: Instant;
}

const SIZE = 68;

/** A hexagon standing on a corner, in a box of 100. */
const hexagon = (reach: number) =>
  Array.from({length: 6}, (_, corner) => {
    const angle = (corner * Math.PI) / 3;
    return `${50 + reach * Math.sin(angle)},${50 - reach * Math.cos(angle)}`;
  }).join(' ');

export function Medal({days, earnedAt}: MedalProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const date =
    earnedAt !== undefined &&
    format.date(dateAt(earnedAt, format.timeZone), 'year');
  const ground = date ? palette.primary : palette.sunken;
  const words = {
    tone: date ? 'onPrimary' : 'muted',
    allowFontScaling: false,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={
        date ? t('badges.earnedOn', {days, date}) : t('badges.locked', {days})
      }
      style={styles.medal}>
      <View>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
          <Polygon
            points={hexagon(45)}
            fill={ground}
            stroke={ground}
            strokeWidth={9}
            strokeLinejoin="round"
          />
          <Polygon
            points={hexagon(42)}
            fill="none"
            stroke={date ? palette.sage : palette.outline}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.face}>
          <AppText {...words} variant="subheading" style={styles.number}>
            {days}
          </AppText>
          <AppText {...words} variant="caption">
            {t('badges.unit')}
          </AppText>
        </View>
      </View>
      {date ? (
        <AppText
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.4}
          style={styles.date}>
          {date}
        </AppText>
      ) : (
        <Icon name="lock-outline" size={16} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {flex: 1, alignItems: 'center', gap: space.xs},
  face: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {marginBottom: -space.xs},
  date: {textAlign: 'center', paddingHorizontal: space.xs},
});
