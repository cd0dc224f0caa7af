import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {IconButton} from '../../../components/basics/IconButton';
import {Touch} from '../../../components/basics/Touch';
import {PlanRow} from '../../../components/lists/PlanRow';
import {spanFrom} from '../../../domain/schedule/spans';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppDispatch, useFormat} from '../../../queries/useStore';
import {moveToNextRoom, replanForToday} from '../../../store/tasks/replan';
import {tickTask, untickTask} from '../../../store/tasks/status';
import {useOpenPart} from '../openParts';
import type {TaskEntry} from '../entries';

interface TaskRowProps {
  entry: TaskEntry;
}

function ChecklistToggle({
  entry: {id, title, steps, stepsDone, expanded},
}: TaskRowProps) {
  const {t} = useTranslation();
  const openPart = useOpenPart();
  return (
    <Touch
      aria-label={t('today.checklist', {title, done: stepsDone, total: steps})}
      aria-expanded={expanded}
      onPress={() => openPart({type: 'expanded', key: id, open: !expanded})}
      style={styles.toggle}>
      <AppText
        variant="caption"
        tone="muted">{`${stepsDone}/${steps}`}</AppText>
      <Icon
        name={expanded ? 'chevron-up' : 'chevron-down'}
        size={16}
        tone="muted"
      />
    </Touch>
  );
}

/** Gives a task with no time one: today if it was restored, else the next with room. */
function FindRoomButton({entry: {id, title, fromDate}}: TaskRowProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <IconButton
      icon={fromDate ? 'calendar-today' : 'arrow-right-circle-outline'}
      tone="primary"
      label={t(fromDate ? 'backlog.todaySpoken' : 'today.findRoom', {title})}
      onPress={() =>
        dispatch(fromDate ? replanForToday(id) : moveToNextRoom(id))
      }
    />
  );
}

export function TaskRow({entry}: TaskRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const prayerName = usePrayerName();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPart = useOpenPart();
  const {
    id,
    start,
    durationMin,
    fromDate,
    done,
    timeZone,
    foldKey,
    beganBefore,
  } = entry;
  const planned = start === null ? null : spanFrom(start, durationMin);
  const detail = [
    fromDate && format.date(fromDate),
    !planned && format.duration(durationMin),
    entry.appointment &&
      !beganBefore &&
      !entry.warning &&
      t('today.appointment'),
    entry.projectName,
    entry.repeats && t('task.repeats'),
    beganBefore && t('today.beganBefore', {prayer: prayerName(beganBefore)}),
  ];

  function toggle(_id: string, ticked: boolean) {
    if (foldKey) {
      openPart({type: 'unfolded', key: foldKey, open: true});
    }
    return dispatch(
      ticked ? tickTask(id, fromDate ? {} : {planned}) : untickTask(id),
    );
  }

  const toggleSteps = entry.steps > 0 && <ChecklistToggle entry={entry} />;
  return (
    <PlanRow
      id={id}
      title={entry.title}
      done={done}
      appointment={entry.appointment}
      time={planned ? format.time(planned.start, timeZone) : undefined}
      endTime={planned ? format.time(planned.end, timeZone) : undefined}
      overdue={entry.overdue}
      priority={entry.priority}
      detail={detail.filter(Boolean).join(' · ')}
      warning={planned || fromDate ? entry.warning : t('today.noRoom')}
      grave={entry.grave}
      color={entry.color}
      action={planned || done ? toggleSteps : <FindRoomButton entry={entry} />}
      onOpen={taskId => navigation.navigate('TaskEditor', {taskId})}
      onOptions={
        fromDate
          ? undefined
          : taskId =>
              openPart({type: 'sheet', sheet: {name: 'options', taskId}})
      }
      onToggle={toggle}
    />
  );
}

const styles = StyleSheet.create({toggle: {alignItems: 'center'}});
