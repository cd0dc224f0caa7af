import {useReducer, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Swipe} from '../../components/layout/Swipe';
import {List} from '../../components/lists/List';
import {addDays} from '../../domain/time/dates';
import type {PlanContext} from '../../domain/schedule/planDays';
import {useDayName} from '../../hooks/useDayName';
import type {IsoDate} from '../../model/basics';
import {AddButton} from './AddButton';
import {DayEnd} from './DayEnd';
import {NOTHING_OPEN, OpenPartsContext, reduceOpenParts} from './openParts';
import type {Entry} from './entries';
import {DayHeader} from './header/DayHeader';
import {SlimBar} from './header/SlimBar';
import {EntryRow} from './rows/EntryRow';
import {DaySheets} from './sheets/DaySheets';
import {useDayPlan} from './useDayPlan';
import {HEADER_HEIGHT, ROW_HEIGHT, useDayScrolling} from './useDayScrolling';
import {useLanding} from './useLanding';

interface DayPlanProps {
  date: IsoDate;
  context: PlanContext;
  onDate(date: IsoDate): void;
}

/** Where the header's own countdown has left the screen. */
const SLIM_FROM = 120;
const NO_ENTRIES: Entry[] = [];

const keyOf = (entry: Entry) => entry.key;
const typeOf = (entry: Entry) => entry.type;
const renderEntry = (entry: Entry) => <EntryRow entry={entry} />;

export function DayPlan({date, context, onDate}: DayPlanProps) {
  const dayName = useDayName();
  const [view, openPart] = useReducer(reduceOpenParts, NOTHING_OPEN);
  const [scrolled, setScrolled] = useState(false);
  const {
    live,
    input,
    layout,
    entries,
    newest,
    nextBlock,
    isToday,
    isEmpty,
    behind,
    slot,
  } = useDayPlan(date, context, view);
  const {list, showBlock, onHeaderHeight} = useDayScrolling(
    date,
    live.current ? entries : undefined,
    newest,
  );
  const landing = useLanding(date, entries ?? NO_ENTRIES, nextBlock);
  const day = context.almanac(date);

  return (
    <OpenPartsContext value={openPart}>
      <View style={styles.plan}>
        <Swipe onStep={direction => onDate(addDays(date, direction))}>
          <List
            ref={list}
            items={entries ?? NO_ENTRIES}
            keyOf={keyOf}
            typeOf={typeOf}
            renderItem={renderEntry}
            rowHeight={ROW_HEIGHT}
            headerHeight={HEADER_HEIGHT}
            onHeaderHeight={onHeaderHeight}
            inset={0}
            recycle
            keepDrawn={landing}
            onScroll={offset => setScrolled(offset > SLIM_FROM)}
            header={
              <DayHeader
                date={date}
                context={context}
                prayerLog={live.data?.prayerLog}
                behind={behind}
                slotState={slot?.state}
                slotStart={slot?.start}
                onDate={onDate}
                onPrayer={showBlock}
              />
            }
            footer={
              <DayEnd
                day={day}
                loaded={live.data !== undefined}
                failed={live.failed}
                retry={live.retry}
                isEmpty={isEmpty}
              />
            }
          />
        </Swipe>
        {scrolled && (
          <SlimBar
            almanac={context.almanac}
            dayName={isToday ? undefined : dayName(date)}
            behind={behind}
            onPress={() => list.current?.scrollToTop()}
          />
        )}
        <AddButton date={date} prayer={nextBlock} />
      </View>
      {view.sheet && input && layout && (
        <DaySheets sheet={view.sheet} input={input} layout={layout} />
      )}
    </OpenPartsContext>
  );
}

const styles = StyleSheet.create({plan: {flex: 1}});
