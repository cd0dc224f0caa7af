import {useState} from 'react';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {PickerSheet} from '../../../components/sheets/PickerSheet';
import {addDays, dateRange} from '../../../domain/time/dates';
import {useDayName} from '../../../hooks/useDayName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {useAppSelector} from '../../../queries/useStore';
import {selectToday} from '../../../store/selectors';
import {useField, type FieldProps} from '../form/useField';

/** The chosen date is always among the first four chips, and on one of them only. */
export function DateChips({form}: FieldProps) {
  const {t} = useTranslation();
  const dayName = useDayName();
  const today = useAppSelector(selectToday);
  const date = useField(form, ({draft}) => (draft.later ? null : draft.date));
  const [picking, setPicking] = useState(false);
  const soon = [today, addDays(today, 1)];
  const week = dateRange(addDays(today, 2), addDays(today, 7));
  const other = date !== null && !soon.includes(date) && dayName(date);
  const chip = (each: IsoDate) => (
    <Chip
      key={each}
      label={dayName(each)}
      selected={each === date}
      onPress={() => form.change({date: each})}
    />
  );

  return (
    <>
      {/* A new key scrolls the row back to the chip that shows the choice. */}
      <ChipRow key={String(other)} scrolls label={t('editor.date')}>
        {soon.map(chip)}
        <Chip
          label={t('editor.later')}
          selected={date === null}
          onPress={() => form.change({later: true})}
        />
        <Chip
          icon="calendar"
          look={other ? 'chosen' : 'neutral'}
          label={other || t('editor.date')}
          spoken={
            other ? `${t('editor.otherDate')}: ${other}` : t('editor.otherDate')
          }
          onPress={() => setPicking(true)}
        />
        {week.filter(each => each !== date).map(chip)}
      </ChipRow>
      {picking && (
        <PickerSheet
          mode="date"
          title={t('editor.date')}
          value={date ?? today}
          onPick={picked => form.change({date: picked})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
