import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Icon, PRAYER_GLYPHS} from '../../components/basics/Icon';
import {IconButton} from '../../components/basics/IconButton';
import {MarkChip} from '../../components/prayer/MarkChip';
import {Tag} from '../../components/basics/Tag';
import type {PrayerDay} from '../../domain/prayer/prayerDay';
import {freeMinutes, type Block} from '../../domain/schedule/layOutDay';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCompact} from '../../hooks/useCompact';
import {useFormat} from '../../queries/useStore';
import {congregationWords} from '../../i18n/congregation';
import type {Instant} from '../../model/basics';
import type {PrayerMark} from '../../model/worship';
import {space} from '../../theme';

interface BlockHeadProps {
  day: PrayerDay;
  block: Block;
  mark: PrayerMark;
  now: Instant;
}

export function BlockHead({day, block, mark, now}: BlockHeadProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const compact = useCompact();
  const navigation = useAppNavigation();
  const {date, prayer, adhan, estimated, end} = block.window;
  const name = t(`prayer.${prayer}`);
  const time = (instant: Instant) => format.time(instant, day.timeZone);

  function load(): string | false {
    if (now < end) {
      const free = freeMinutes(block, now);
      return free > 0
        ? t('today.free', {duration: format.duration(free)})
        : t('today.full');
    }
    const tasks = block.items.filter(item => item.kind === 'task');
    const done = tasks.filter(item => item.view.task.status === 'done').length;
    return tasks.length > 0 && t('today.doneOf', {done, total: tasks.length});
  }

  const facts = [
    estimated && t('today.estimated'),
    ...congregationWords(day, prayer, time),
    load(),
  ].filter(Boolean);

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.wrapping}>
          <View style={styles.name}>
            {!compact && (
              <Icon name={PRAYER_GLYPHS[prayer]} size={20} tone="primary" />
            )}
            <AppText
              role="heading"
              aria-level={2}
              variant={compact ? 'strong' : 'subheading'}
              tone="heading">
              {`${name} ${time(adhan)}`}
            </AppText>
          </View>
          <MarkChip window={block.window} mark={mark} />
        </View>
        <IconButton
          icon="plus"
          tone="primary"
          label={t('today.add', {prayer: name})}
          onPress={() => navigation.navigate('TaskEditor', {date, prayer})}
        />
      </View>
      <View style={styles.facts}>
        <Tag
          label={t(`source.${day.source}`)}
          quiet={day.source !== 'mosque'}
        />
        {facts.length > 0 && (
          <AppText variant="small" tone="muted" style={styles.words}>
            {facts.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -space.sm,
  },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: {minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 6},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginTop: -2,
  },
  words: {flexShrink: 1},
});
