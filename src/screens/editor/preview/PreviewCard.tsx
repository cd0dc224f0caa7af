import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Card} from '../../../components/basics/Card';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {followingPrayer} from '../../../domain/prayer/prayerDay';
import {nextDateAhead} from '../../../domain/tasks/draft';
import {remediesFor, type Remedy} from '../../../domain/tasks/remedies';
import {useDayName} from '../../../hooks/useDayName';
import {useFormat} from '../../../queries/useStore';
import {useClashWords} from '../../../hooks/useTaskRows';
import type {Prayer} from '../../../model/basics';
import type {Repeat} from '../../../model/repeat';
import {space} from '../../../theme';
import type {ChangeFields} from '../useEditorState';
import type {Planned} from '../usePlanned';
import {Forecast} from './Forecast';
import {Timeline} from './Timeline';
import {Verdict} from './Verdict';

interface PreviewCardProps {
  planned: Planned;
  repeat: Repeat | null;
  color?: string;
  onChange: ChangeFields;
}

/** Answers "when will this really happen?" before Save. */
export const PreviewCard = memo(function Answer({
  planned,
  repeat,
  color,
  onChange,
}: PreviewCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const clashWords = useClashWords();
  const {task, around, outlook} = planned;
  if (!around || !outlook) {
    return <Card style={styles.card} />;
  }

  const {item, layout, displaced} = outlook;
  const {date, timeZone} = layout.day;
  const nextAfter = (prayer: Prayer) => t(`prayer.${followingPrayer(prayer)}`);
  const warnings = [
    ...clashWords(item),
    ...displaced
      .slice(0, 1)
      .map(({title, prayer}) =>
        t('preview.displaces', {title, prayer: nextAfter(prayer)}),
      ),
  ];
  const remedies =
    warnings.length > 0 ? remediesFor(task, outlook, around) : [];
  const past =
    task.status === 'open' && repeat === null && item.end <= around.now;

  const ahead = past ? nextDateAhead(task, around) : task.date;

  function nameOf(remedy: Remedy) {
    const words = {
      time: format.time(remedy.item.start, timeZone),
      duration: format.duration(remedy.change.durationMin ?? 0),
      prayer: t(`prayer.${remedy.item.prayer}`),
      day: dayName(remedy.date),
    };
    return t(
      `preview.${remedy.date === date ? remedy.kind : 'windowOn'}`,
      words,
    );
  }

  return (
    <Card role="group" aria-label={t('preview.label')} style={styles.card}>
      <View aria-live="polite" style={styles.head}>
        <AppText variant="subheading" tone="heading">
          {`${format.time(item.start, timeZone)} – ${format.time(item.end, timeZone)}`}
        </AppText>
        <AppText variant="small" tone="muted">
          {dayName(task.date)}
        </AppText>
      </View>
      <Timeline
        task={task}
        outlook={outlook}
        now={around.now}
        color={color}
        onChange={onChange}
      />
      <View aria-live="polite" style={styles.verdicts}>
        {warnings.map(text => (
          <Verdict key={text} kind="warning" text={text} />
        ))}
        {past && <Verdict kind="note" text={t('preview.past')} />}
        {warnings.length === 0 && !past && (
          <Verdict
            kind="good"
            text={t('preview.fits', {prayer: nextAfter(item.prayer)})}
          />
        )}
        {repeat !== null && item.overrunMin === 0 && (
          <Forecast planned={planned} repeat={repeat} />
        )}
      </View>
      {(remedies.length > 0 || ahead !== task.date) && (
        <ChipRow>
          {ahead !== task.date && (
            <Chip
              look="action"
              label={t('preview.day', {day: dayName(ahead)})}
              onPress={() => onChange({date: ahead})}
            />
          )}
          {remedies.map(remedy => (
            <Chip
              key={remedy.kind}
              look="action"
              label={nameOf(remedy)}
              onPress={() => onChange(remedy.change)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {minHeight: 142, gap: space.xs, padding: space.ms},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  verdicts: {gap: space.xs, marginTop: 2},
});
