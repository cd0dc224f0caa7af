import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Touch} from '../../../components/basics/Touch';
import {useWrappedCell} from '../../../components/prayer/PrayerStrip';
import {usualSlot} from '../../../domain/schedule/prayerSlots';
import {homeWindow} from '../../../domain/tasks/draft';
import {withPrayer} from '../../../domain/tasks/timing';
import {useCompact} from '../../../hooks/useCompact';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS, type Prayer} from '../../../model/basics';
import {useFormat} from '../../../queries/useStore';
import {radius, space, themedStyles} from '../../../theme';
import {retime, type WhenProps} from './whenProps';

/** Five cells share a phone's width, so a long name may have to shrink. */
const CELL_TEXT = {
  tone: 'heading',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

export function PrayerField({form, placing, almanac}: WhenProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const prayerName = usePrayerName();
  const compact = useCompact();
  const wide = useWrappedCell();
  const home = homeWindow(placing, almanac);
  const {windows, timeZone} = almanac(home.date);
  const chosen = placing.later ? null : home.prayer;

  function choose(prayer: Prayer) {
    if (prayer !== chosen) {
      retime(form, timing => {
        const day = almanac(homeWindow(timing, almanac).date);
        const {end} = usualSlot(day, day.windows[prayer]);
        return withPrayer(timing, prayer, end, almanac);
      });
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('editor.prayer')}
      style={[styles.strip, wide && styles.wrapping]}>
      {PRAYERS.map(prayer => {
        const name = prayerName(windows[prayer]);
        const time = format.time(windows[prayer].adhan, timeZone);
        return (
          <Touch
            key={prayer}
            role="radio"
            aria-checked={prayer === chosen}
            aria-label={`${name} ${time}`}
            onPress={() => choose(prayer)}
            style={[styles.cell, wide, prayer === chosen && styles.chosen]}>
            <AppText
              {...CELL_TEXT}
              variant={compact ? 'captionStrong' : 'smallStrong'}>
              {name}
            </AppText>
            <AppText
              {...CELL_TEXT}
              variant="caption"
              style={compact && format.twelveHours && !wide && styles.tight}>
              {time}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(color => ({
  strip: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.pale,
  },
  wrapping: {flexWrap: 'wrap'},
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: color.clear,
    borderRadius: radius.md,
  },
  chosen: {borderColor: color.accent, backgroundColor: color.tint},
  tight: {fontSize: 10},
}));
