import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {EntrySheet} from './EntrySheet';
import {Pending} from '../../components/layout/Pending';
import {PeriodArrows} from '../../components/layout/PeriodArrows';
import {Screen} from '../../components/layout/Screen';
import {RunningBar} from './TimerBar';
import {
  DAY,
  MINUTE,
  addDays,
  dateRange,
  startOfWeek,
} from '../../domain/time/dates';
import {minutesWithin} from '../../domain/tracking/entries';
import {spanOfDays} from '../../domain/tracking/week';
import {usePeriodName} from '../../hooks/usePeriodName';
import {useProjects} from '../../queries/projects';
import {
  useEntries,
  type TitledEntry,
  useRunningEntry,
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
import {DayEntries} from './DayEntries';
import {GoalCard} from './GoalCard';
import {GoalFields} from './GoalFields';

const NEW_ENTRY_MIN = 30;

export function TimeScreen() {
  const {t} = useTranslation();
  const {timeZone} = useFormat();
  const {newId} = useServices();
  const dispatch = useAppDispatch();
  const periodName = usePeriodName();
  const {byId} = useProjects();
  const {running} = useRunningEntry();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const almanac = useAppSelector(selectAlmanac);
  const {weeklyGoalMin, weekStart} = useAppSelector(selectSettings);
  const [weeksBack, setWeeksBack] = useState(0);
  const [editing, setEditing] = useState<TitledEntry | null>(null);

  const from = addDays(startOfWeek(today, weekStart), -7 * weeksBack);
  const to = addDays(from, 6);
  const span = spanOfDays(from, 7, almanac, timeZone);
  const live = useEntries(span);
  const entries = live.current ? live.data : undefined;
  useEffect(() => {
    dispatch(loadTimes(from));
  }, [dispatch, from]);

  function add() {
    const end = now - weeksBack * 7 * DAY;
    setEditing({
      id: newId(),
      taskId: '',
      title: '',
      keptTitle: null,
      forgottenAt: null,
      projectId: null,
      start: end - NEW_ENTRY_MIN * MINUTE,
      end,
    });
  }

  return (
    <Screen
      title={t('more.Time')}
      footer={
        <>
          {running && <RunningBar entry={running} rounded />}
          <Button icon="plus" label={t('time.add')} onPress={add} />
        </>
      }>
      <PeriodArrows
        label={periodName({from, to})}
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
      {entries &&
        dateRange(from, to)
          .reverse()
          .map(date => (
            <DayEntries
              key={date}
              date={date}
              span={spanOfDays(date, 1, almanac, timeZone)}
              entries={entries}
              now={now}
              colorOf={id => byId.get(id)?.color}
              onOpen={setEditing}
            />
          ))}
      {editing && (
        <EntrySheet entry={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
