import {View, useWindowDimensions} from 'react-native';
import type {PrayerDay} from '../../domain/prayer/prayerDay';
import {useCompact, useSpareScale} from '../../hooks/useCompact';
import {usePrayerName} from '../../hooks/usePrayerName';
import {useFormat} from '../../queries/useStore';
import {PRAYERS, type PerPrayer, type Prayer} from '../../model/basics';
import type {PrayerMark} from '../../model/worship';
import {radius, softShadow, space, themedStyles} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, PRAYER_GLYPHS} from '../basics/Icon';
import {MARK_GLYPHS} from './MarkChip';
import {Touch} from '../basics/Touch';

interface PrayerStripProps {
  day: PrayerDay;
  outlined?: Prayer | null;
  marks?: PerPrayer<PrayerMark>;
  onPress?(prayer: Prayer): void;
  /** Makes the five a group of radio buttons with this label. */
  choiceLabel?: string;
  /** Prayers that cannot be chosen. */
  disabled?: readonly Prayer[];
}

const CELL_WIDTH = 58;

/** A cell's style where large text leaves no room for five side by side. */
export function useWrappedCell() {
  const {fontScale} = useWindowDimensions();
  return (
    fontScale > useSpareScale() &&
    ({minWidth: CELL_WIDTH * fontScale, flexBasis: '30%'} as const)
  );
}

export function PrayerStrip({
  day,
  outlined,
  marks,
  onPress,
  choiceLabel,
  disabled,
}: PrayerStripProps) {
  const prayerName = usePrayerName();
  const format = useFormat();
  const styles = useStyles();
  const compact = useCompact();
  const wide = useWrappedCell();
  const group = choiceLabel
    ? ({role: 'radiogroup', 'aria-label': choiceLabel} as const)
    : null;

  return (
    <View {...group} style={[styles.strip, compact && styles.compact]}>
      {PRAYERS.map(prayer => {
        const name = prayerName(day.windows[prayer]);
        const time = format.time(day.windows[prayer].adhan, day.timeZone);
        const mark = marks?.[prayer] ?? 'unset';
        const cell = {
          'aria-label': `${name} ${time}`,
          style: [styles.cell, wide, prayer === outlined && styles.outlined],
          children: (
            <>
              <AppText variant="captionStrong" tone="heading">
                {name}
              </AppText>
              <View>
                <Icon name={PRAYER_GLYPHS[prayer]} />
                {mark !== 'unset' && (
                  <View style={styles.mark}>
                    <Icon name={MARK_GLYPHS[mark]} size={11} tone="onPrimary" />
                  </View>
                )}
              </View>
              <AppText
                variant="caption"
                tone="heading"
                style={compact && format.twelveHours && !wide && styles.tight}>
                {time}
              </AppText>
            </>
          ),
        };
        return onPress ? (
          <Touch
            key={prayer}
            {...cell}
            {...(group && {role: 'radio', 'aria-checked': prayer === outlined})}
            disabled={disabled?.includes(prayer)}
            onPress={() => onPress(prayer)}
          />
        ) : (
          <View key={prayer} accessible role="group" {...cell} />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 6,
    borderRadius: radius.lg,
    backgroundColor: color.pale,
    ...softShadow(color),
  },
  compact: {padding: space.xs},
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: color.clear,
    borderRadius: radius.md,
  },
  outlined: {borderColor: color.accent, backgroundColor: color.tint},
  tight: {fontSize: 10},
  mark: {
    position: 'absolute',
    top: -2,
    right: -10,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: color.primary,
  },
}));
