import {Button} from '../../../components/basics/Button';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Labelled} from '../../../components/forms/Labelled';
import {WeekdayPicker} from '../../../components/forms/WeekdayPicker';
import {Sheet} from '../../../components/sheets/Sheet';
import {sameRepeat} from '../../../domain/series/pattern';
import {keepingPace, usualRepeats} from '../../../domain/series/repeatChoices';
import {nameRepeat} from '../../../i18n/describeRepeat';
import {useTranslation} from '../../../i18n/useTranslation';
import {weeklyOn, type Repeat} from '../../../model/repeat';
import {useAppSelector, useFormat} from '../../../queries/useStore';
import {selectToday} from '../../../store/selectors';
import {useField, type FieldProps} from '../form/useField';
import {RepeatEnd} from './RepeatEnd';
import {RepeatPace} from './RepeatPace';
import {RepeatSummary} from './RepeatSummary';

interface RepeatSheetProps extends FieldProps {
  onClose(): void;
}

/**
 * The usual choices, which are one tap, and then all that a rule can hold. Every
 * part is there from the start, so the weekdays stay under the thumb.
 */
export function RepeatSheet({form, onClose}: RepeatSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useAppSelector(selectToday);
  const placing = useField(form, values => values.placing);
  const {repeat, untilDate} = placing;
  const date = placing.later ? today : placing.date;

  function choose(chosen: Repeat | null) {
    // A repeat that is chosen for a series that has ended starts it again.
    const ended =
      untilDate !== null && (untilDate <= date || untilDate < today);
    form.change({
      repeat: chosen,
      ...(ended && {untilDate: null}),
    });
  }

  return (
    <Sheet
      title={t('editor.repeat')}
      onClose={onClose}
      footer={
        <>
          <RepeatSummary placing={placing} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }>
      <ChipRow label={t('repeat.usual')}>
        {usualRepeats(date).map(usual => {
          const label = usual ? nameRepeat(usual, format) : t('repeat.once');
          return (
            <Chip
              key={label}
              label={label}
              selected={sameRepeat(usual, repeat)}
              onPress={() => {
                choose(usual);
                onClose();
              }}
            />
          );
        })}
      </ChipRow>
      <Labelled label={t('repeat.onDays')}>
        <WeekdayPicker
          label={t('repeat.onDays')}
          weekdays={repeat?.unit === 'week' ? repeat.weekdays : []}
          onChange={weekdays =>
            choose(keepingPace(repeat, weeklyOn(...weekdays)))
          }
        />
      </Labelled>
      <RepeatPace repeat={repeat} date={date} onChange={choose} />
      <RepeatEnd
        form={form}
        repeat={repeat}
        date={date}
        untilDate={untilDate}
      />
    </Sheet>
  );
}
