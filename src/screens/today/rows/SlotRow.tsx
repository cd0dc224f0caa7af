import {View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {useCramped} from '../../../hooks/useCompact';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {radius, space, themedStyles} from '../../../theme';
import type {SlotEntry} from '../entries';

/** When to pray, where something is in the way of the usual time. */
export function SlotRow({
  entry: {day, prayer, start, obstacle, side},
}: {
  entry: SlotEntry;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const time = useFormat().time(start, day.timeZone);
  const pray = t('today.pray', {prayer: usePrayerName()(day.windows[prayer])});
  const reason = t(`today.${side}`, {
    title: obstacle || t('workCalendar.untitled'),
  });
  return (
    <View
      accessible
      role="note"
      aria-label={`${pray} ${time}, ${reason}`}
      style={[styles.row, cramped && styles.stacked]}>
      <AppText variant="small" tone="heading" style={styles.time}>
        {time}
      </AppText>
      {!cramped && <Icon name="mosque" size={18} tone="primary" />}
      <AppText
        variant="small"
        tone="primary"
        numberOfLines={cramped ? undefined : 2}
        style={!cramped && styles.words}>
        <AppText variant="smallStrong" tone="primary">
          {pray}
        </AppText>
        {` · ${reason}`}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(color => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: color.tint,
  },
  stacked: {flexDirection: 'column', alignItems: 'stretch', gap: 0},
  time: {minWidth: 40},
  words: {flex: 1},
}));
