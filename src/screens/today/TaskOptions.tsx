import {useTranslation} from 'react-i18next';
import {Labelled} from '../../components/forms/Labelled';
import {OptionRow} from '../../components/forms/OptionRow';
import {PrayerStrip} from '../../components/prayer/PrayerStrip';
import {Sheet} from '../../components/sheets/Sheet';
import {TimerOption} from '../time/TimerOption';
import type {PrayerDay} from '../../domain/prayer/prayerDay';
import type {PlacedTask} from '../../domain/schedule/layOutDay';
import {isRule, occursOn} from '../../domain/series/recurrence';
import type {TaskFields} from '../../domain/tasks/draft';
import {addDays} from '../../domain/time/dates';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import type {Row} from '../../model/entities';
import {selectToday} from '../../store/selectors';
import {moveTask, skipOccurrence} from '../../store/tasks/move';

interface TaskOptionsProps {
  item: PlacedTask;
  day: PrayerDay;
  /** Rows among which its series' rules are. */
  rules: readonly Row<'task'>[];
  onClose(): void;
}

export function TaskOptions({item, day, rules, onClose}: TaskOptionsProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isToday = useAppSelector(selectToday) === day.date;
  const {id, title, date, anchorMode, status, seriesId} = item.view.task;
  const tomorrow = addDays(date, 1);
  const recursTomorrow = rules.some(
    rule =>
      isRule(rule) &&
      !rule.deleted &&
      rule.seriesId === seriesId &&
      occursOn(rule, tomorrow),
  );

  function move(to: Partial<TaskFields>) {
    onClose();
    dispatch(moveTask(id, to));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {status === 'open' && (
        <>
          <Labelled label={t('today.moveToPrayer')}>
            <PrayerStrip
              day={day}
              outlined={item.prayer}
              choiceLabel={t('today.moveToPrayer')}
              onPress={anchorPrayer =>
                anchorPrayer === item.prayer
                  ? onClose()
                  : move({
                      anchorPrayer,
                      date: day.date,
                      anchorMode:
                        anchorMode === 'fixed' ? 'window' : anchorMode,
                    })
              }
            />
          </Labelled>
          {!recursTomorrow && (
            <OptionRow
              icon="calendar-arrow-right"
              label={t(
                isToday ? 'today.moveToTomorrow' : 'today.moveToNextDay',
              )}
              onPress={() => move({date: tomorrow})}
            />
          )}
          {seriesId && (
            <OptionRow
              icon="calendar-remove-outline"
              label={t('today.skip')}
              onPress={() => {
                onClose();
                dispatch(skipOccurrence(id));
              }}
            />
          )}
          <TimerOption taskId={id} onDone={onClose} />
        </>
      )}
      <OptionRow
        icon="content-copy"
        label={t('today.duplicate')}
        onPress={() => {
          onClose();
          navigation.navigate('TaskEditor', {copyOf: id});
        }}
      />
    </Sheet>
  );
}
