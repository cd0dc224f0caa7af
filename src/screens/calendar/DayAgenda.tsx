import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {IconButton} from '../../components/basics/IconButton';
import {List} from '../../components/lists/List';
import type {CalendarDay} from '../../domain/calendar/calendarDays';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import {space} from '../../theme';
import {AgendaRow, type AgendaEntry} from './AgendaRow';

interface DayAgendaProps {
  day: CalendarDay;
  /** Scrolls with the list, above it. */
  above?: ReactElement;
  fit?: boolean;
}

function entriesOf({
  allDay,
  lines,
  blocks,
  noRoom,
  timeZone,
}: CalendarDay): AgendaEntry[] {
  const timed = [
    ...lines.map(line => ({
      type: 'prayer' as const,
      key: `${line.window.adhan}`,
      at: line.window.adhan,
      line,
      timeZone,
    })),
    ...blocks.map(block => ({
      type: 'block' as const,
      key: block.item.id,
      at: block.item.start,
      block,
      timeZone,
    })),
  ];
  return [
    ...allDay.map(({id, title}) => ({type: 'allDay' as const, key: id, title})),
    ...timed.sort((a, b) => a.at - b.at),
    ...noRoom.map(view => ({type: 'noRoom' as const, key: view.task.id, view})),
  ];
}

const renderEntry = (entry: AgendaEntry) => <AgendaRow entry={entry} />;

/** A date's prayers, tasks and events, in the order of their times. */
export function DayAgenda({day, above, fit}: DayAgendaProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {date} = day;
  const header = (
    <>
      <View style={styles.bleed}>{above}</View>
      <View style={styles.head}>
        <View style={styles.words}>
          {above && (
            <AppText
              role="heading"
              aria-level={2}
              variant="subheading"
              tone="heading">
              {format.date(date)}
            </AppText>
          )}
          <AppText variant="small" tone="muted">
            {t(`source.${day.source}`)}
          </AppText>
        </View>
        <IconButton
          icon="plus"
          tone="primary"
          label={t('projects.addTask')}
          onPress={() => navigation.navigate('TaskEditor', {date})}
        />
      </View>
    </>
  );
  return (
    <List
      fit={fit}
      items={entriesOf(day)}
      keyOf={entry => entry.key}
      typeOf={entry => entry.type}
      renderItem={renderEntry}
      rowHeight={48}
      gap={space.sm}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -space.md},
  head: {flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm},
  words: {flex: 1},
});
