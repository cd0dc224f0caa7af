import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Screen} from '../../components/layout/Screen';
import {List} from '../../components/lists/List';
import {
  DAY,
  MINUTE,
  addDays,
  daysBetween,
  startOfWeek,
} from '../../domain/time/dates';
import {minutesWithin} from '../../domain/tracking/entries';
import {spanOfDays, weekLines} from '../../domain/tracking/week';
import {usePeriodName} from '../../hooks/usePeriodName';
import {useTranslation} from '../../i18n/useTranslation';
import type {IsoDate} from '../../model/basics';
import {
  useEntries,
  useRunningEntry,
  type TitledEntry,
} from '../../queries/time';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../queries/useStore';
import {
  selectAlmanac,
  selectNow,
  selectSettings,
  selectToday,
} from '../../store/selectors';
import {loadTimes} from '../../store/times/times';
import {space} from '../../theme';
import {EntrySheet} from './EntrySheet';
import {GoalCard} from './GoalCard';
import {GoalFields} from './GoalFields';
import {RunningBar} from './TimerBar';
import {WeekRow} from './WeekRow';

const NEW_ENTRY_MIN = 30;
const HEADER_HEIGHT = 340;

export function TimeScreen() {
  const {t} = useTranslation();
  const {timeZone} = useFormat();
  const {newId} = useServices();
  const dispatch = useAppDispatch();
  const periodName = usePeriodName();
  const {running} = useRunningEntry();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const almanac = useAppSelector(selectAlmanac);
  const {weeklyGoalMin, weekStart} = useAppSelector(selectSettings);
  const [weeksBack, setWeeksBack] = useState(0);
  const [editing, setEditing] = useState<TitledEntry | null>(null);

  const thisWeek = startOfWeek(today, weekStart);
  const from = addDays(thisWeek, -7 * weeksBack);
  const span = spanOfDays(from, 7, almanac, timeZone);
  const live = useEntries(span);
  const entries = live.current ? live.data : undefined;
  // Loading the times anew would lay out every open screen again.
  const hasTimes = useAppSelector(state => state.times.since < from);
  useEffect(() => {
    if (!hasTimes) {
      dispatch(loadTimes(from));
    }
  }, [dispatch, from, hasTimes]);

  function add() {
    const end = now - weeksBack * 7 * DAY;
    const start = end - NEW_ENTRY_MIN * MINUTE;
    setEditing({
      id: newId(),
      taskId: '',
      title: '',
      projectId: null,
      forgottenAt: null,
      start,
      end,
    });
  }

  const showWeekOf = (date: IsoDate) =>
    setWeeksBack(daysBetween(startOfWeek(date, weekStart), thisWeek) / 7);

  return (
    <Screen
      title={t('more.Time')}
      scrolls={false}
      footer={
        <>
          {running && <RunningBar entry={running} rounded />}
          <Button icon="plus" label={t('time.add')} onPress={add} />
        </>
      }>
      <List
        items={weekLines(entries ?? [], {from, almanac, timeZone, now})}
        keyOf={line => line.date + (line.entry?.id ?? '')}
        typeOf={line => (line.entry ? 'entry' : 'day')}
        renderItem={line => <WeekRow line={line} onOpen={setEditing} />}
        headerHeight={HEADER_HEIGHT}
        header={
          <View style={styles.header}>
            <PeriodArrows
              label={periodName({from, to: addDays(from, 6)})}
              previousLabel={t('time.earlierWeek')}
              nextLabel={t('time.laterWeek')}
              atEnd={weeksBack === 0}
              onStep={step => setWeeksBack(weeksBack - step)}
            />
            <GoalCard
              minutes={minutesWithin(entries ?? [], span, now)}
              goalMin={weeklyGoalMin}
            />
            <GoalFields />
            <Pending live={live} />
            {entries?.length === 0 && (
              <EmptyState
                icon="timer-outline"
                title={t('time.empty.title')}
                text={t('time.empty.text')}
              />
            )}
          </View>
        }
      />
      {editing && (
        <EntrySheet
          entry={editing}
          onSaved={showWeekOf}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {gap: space.md}});
