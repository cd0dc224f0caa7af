import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import type {WeekLine} from '../../domain/tracking/week';
import {useDayName} from '../../hooks/useDayName';
import {useTranslation} from '../../i18n/useTranslation';
import {useProjects} from '../../queries/projects';
import type {TitledEntry} from '../../queries/time';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectZoneAt} from '../../store/selectors';
import {space} from '../../theme';
import {TaskLine} from './TaskLine';
import {useNightName} from './useMomentName';

interface WeekRowProps {
  line: WeekLine<TitledEntry>;
  onOpen(entry: TitledEntry): void;
}

/** A day's heading with its total, or one of its entries. */
export function WeekRow({
  line: {date, minutes, entry, forgotten},
  onOpen,
}: WeekRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const nightName = useNightName();
  const zoneAt = useAppSelector(selectZoneAt);
  const {byId} = useProjects();
  if (!entry) {
    return (
      <View style={styles.day}>
        <AppText
          role="heading"
          aria-level={2}
          variant="subheading"
          tone="heading"
          style={styles.name}>
          {dayName(date)}
        </AppText>
        <AppText variant="label" tone="muted">
          {format.duration(minutes)}
        </AppText>
      </View>
    );
  }
  const {start, end} = entry;
  const unended = t(forgotten ? 'time.endMissing' : 'time.running');
  return (
    <TaskLine
      title={entry.title || t('time.deletedTask')}
      detail={t('insights.between', {
        from:
          nightName(start, zoneAt(start), date) ??
          format.time(start, zoneAt(start)),
        to: end === null ? unended : format.time(end, zoneAt(end)),
      })}
      figure={format.duration(minutes)}
      color={byId.get(entry.projectId)?.color}
      onPress={() => onOpen(entry)}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingTop: space.md,
  },
  name: {flexGrow: 1, flexShrink: 1},
});
