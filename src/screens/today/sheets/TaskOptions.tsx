import type {Glyph} from '../../../components/basics/Icon';
import {Labelled} from '../../../components/forms/Labelled';
import {OptionRow} from '../../../components/forms/OptionRow';
import {PrayerStrip} from '../../../components/prayer/PrayerStrip';
import {Sheet} from '../../../components/sheets/Sheet';
import type {DayLayout, LayoutInput} from '../../../domain/schedule/dayLayout';
import {itemsOf} from '../../../domain/schedule/layOutDay';
import {recursNextDay} from '../../../domain/schedule/replan';
import {addDays} from '../../../domain/time/dates';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS, type Prayer} from '../../../model/basics';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import {selectNow, selectToday} from '../../../store/selectors';
import {moveTask, moveToLater, skipOccurrence} from '../../../store/tasks/move';
import {doNow} from '../../../store/tasks/replan';
import {TimerOption} from '../../time/TimerOption';
import {useOpenPart} from '../openParts';

interface TaskOptionsProps {
  taskId: string;
  input: LayoutInput;
  layout: DayLayout;
  onClose(): void;
}

export function TaskOptions({
  taskId,
  input,
  layout,
  onClose,
}: TaskOptionsProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPart = useOpenPart();
  const prayerName = usePrayerName();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const task = input.tasks.find(view => view.task.id === taskId)?.task;
  if (!task) {
    return null;
  }

  const {day} = layout;
  const item = itemsOf(layout).find(each => each.id === taskId);
  const isAppointment = task.anchorMode === 'fixed';
  const home = isAppointment ? item?.prayer : task.anchorPrayer;
  const blocked = item?.noTimeFor.find(
    prayer => layout.blocks[prayer].slot.state === 'noTime',
  );
  const comesAgain = recursNextDay(input, task);
  // From an earlier day, the next one that can still be planned is tomorrow.
  const nextDay = addDays(task.date > today ? task.date : today, 1);

  const option = (icon: Glyph, label: string, act: () => void) => (
    <OptionRow
      icon={icon}
      label={label}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );

  function moveToPrayer(anchorPrayer: Prayer) {
    onClose();
    if (task && anchorPrayer !== home) {
      const anchorMode = isAppointment ? 'window' : task.anchorMode;
      const anchorPoint = task.anchorPoint === 'iqama' ? 'iqama' : 'adhan';
      dispatch(
        moveTask(taskId, {
          date: day.date,
          anchorPrayer,
          anchorMode,
          anchorPoint,
        }),
      );
    }
  }

  return (
    <Sheet title={task.title} onClose={onClose}>
      {task.status === 'open' && (
        <>
          {blocked &&
            option(
              'mosque',
              t('today.findTimeFor', {
                prayer: prayerName(day.windows[blocked]),
              }),
              () =>
                openPart({
                  type: 'sheet',
                  sheet: {name: 'findTime', prayer: blocked},
                }),
            )}
          {!isAppointment &&
            option('play-outline', t('today.doNow'), () =>
              dispatch(doNow(taskId)),
            )}
          {day.date >= today && (
            <Labelled label={t('today.moveToPrayer')}>
              <PrayerStrip
                day={day}
                outlined={home}
                disabled={PRAYERS.filter(
                  prayer => day.windows[prayer].end <= now,
                )}
                choiceLabel={t('today.moveToPrayer')}
                onPress={moveToPrayer}
              />
            </Labelled>
          )}
          {!comesAgain && (
            <>
              {option(
                'calendar-arrow-right',
                t(
                  task.date > today
                    ? 'today.moveToNextDay'
                    : 'today.moveToTomorrow',
                ),
                () => dispatch(moveTask(taskId, {date: nextDay})),
              )}
              {option('inbox-outline', t('today.moveToLater'), () =>
                dispatch(moveToLater([taskId])),
              )}
            </>
          )}
          {task.seriesId &&
            option('calendar-remove-outline', t('today.skip'), () =>
              dispatch(skipOccurrence(taskId)),
            )}
          <TimerOption taskId={taskId} onDone={onClose} />
        </>
      )}
      {option('content-copy', t('today.duplicate'), () =>
        navigation.navigate('TaskEditor', {copyOf: taskId}),
      )}
    </Sheet>
  );
}
