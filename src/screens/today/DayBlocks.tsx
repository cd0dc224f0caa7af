import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PlanRow} from '../../components/lists/PlanRow';
import {Section} from '../../components/layout/Section';
import type {
  Block,
  DayLayout,
  PlacedItem,
} from '../../domain/schedule/layOutDay';
import {markOf, type DayRows} from '../../domain/schedule/planDays';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {useClashWords, useTaskRows} from '../../hooks/useTaskRows';
import {PRAYERS, type PerPrayer} from '../../model/basics';
import {selectNow} from '../../store/selectors';
import {space} from '../../theme';
import {BlockHead} from './BlockHead';
import {NowLine} from './NowLine';
import {PracticeRow} from './PracticeRow';

interface DayBlocksProps {
  layout: DayLayout;
  rows: DayRows;
  onOptions(taskId: string): void;
  blockRefs: PerPrayer<Ref<View>>;
}

export function DayBlocks({
  layout,
  rows,
  onOptions,
  blockRefs,
}: DayBlocksProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useAppSelector(selectNow);
  const taskRow = useTaskRows();
  const clashWords = useClashWords();
  const {day} = layout;

  function rowOf(item: PlacedItem) {
    const time = format.time(item.start, day.timeZone);
    return item.kind === 'task' ? (
      <PlanRow
        key={item.id}
        {...taskRow(item.view)}
        time={time}
        warning={clashWords(item)[0]}
        onOptions={onOptions}
      />
    ) : item.kind === 'practice' ? (
      <PracticeRow
        key={item.id}
        practice={item.practice}
        date={item.dueDate}
        time={time}
        rows={rows}
      />
    ) : null;
  }

  function rowsOf({window, items, noRoom}: Block) {
    const list = items.map(rowOf);
    if (now >= window.adhan && now < window.end) {
      const begun = items.filter(item => item.start < now).length;
      list.splice(begun, 0, <NowLine key="now" now={now} />);
    }
    return [
      ...list,
      ...noRoom.map(view => <PlanRow key={view.task.id} {...taskRow(view)} />),
    ];
  }

  return (
    <>
      {layout.beforeFajr.length > 0 && (
        <Section title={t('today.beforeFajr')}>
          {layout.beforeFajr.map(rowOf)}
        </Section>
      )}
      {PRAYERS.map(prayer => (
        <View
          key={prayer}
          role="group"
          aria-label={t(`prayer.${prayer}`)}
          ref={blockRefs[prayer]}
          style={styles.block}>
          <BlockHead
            day={day}
            block={layout.blocks[prayer]}
            mark={markOf(rows, day.date, prayer)}
            now={now}
          />
          {rowsOf(layout.blocks[prayer])}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({block: {gap: space.sm}});
