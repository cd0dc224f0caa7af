import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {useTranslation} from '../../../i18n/useTranslation';
import {space} from '../../../theme';
import type {Entry, Group} from '../entries';
import {BlockHead} from './BlockHead';
import {EventRow} from './EventRow';
import {NowLine} from './NowLine';
import {PracticeRow} from './PracticeRow';
import {SlotRow} from './SlotRow';
import {StepRow} from './StepRow';
import {TaskRow} from './TaskRow';

const GROUP_NAMES = {
  fajr: 'prayer.fajr',
  dhuhr: 'prayer.dhuhr',
  asr: 'prayer.asr',
  maghrib: 'prayer.maghrib',
  isha: 'prayer.isha',
  beforeFajr: 'today.beforeFajr',
  restored: 'today.restored',
  allDay: 'today.allDay',
} as const satisfies Record<Group, string>;

function contentOf(entry: Entry, groupName: string) {
  switch (entry.type) {
    case 'head':
      return <BlockHead entry={entry} />;
    case 'task':
      return <TaskRow entry={entry} />;
    case 'step':
      return <StepRow entry={entry} />;
    case 'event':
      return <EventRow entry={entry} />;
    case 'practice':
      return <PracticeRow entry={entry} />;
    case 'slot':
      return <SlotRow entry={entry} />;
    case 'now':
      return <NowLine />;
    case 'title':
      return (
        <AppText role="heading" aria-level={2} variant="strong" tone="heading">
          {groupName}
        </AppText>
      );
  }
}

/** The list is flat, so each entry names its own block to a screen reader. */
export function EntryRow({entry}: {entry: Entry}) {
  const {t} = useTranslation();
  const name = t(GROUP_NAMES[entry.group]);
  return (
    <View role="group" aria-label={name} style={styles.entry}>
      {contentOf(entry, name)}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {paddingHorizontal: space.md, paddingVertical: 3},
});
