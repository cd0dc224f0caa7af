import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {PickerSheet} from '../../../components/sheets/PickerSheet';
import {addDays, dateRange} from '../../../domain/time/dates';
import {useDayName} from '../../../hooks/useDayName';
import {useAppSelector} from '../../../queries/useStore';
import type {IsoDate} from '../../../model/basics';
import {selectToday} from '../../../store/selectors';
import type {ChangeFields} from '../useEditorState';

interface DateChipsProps {
  date: IsoDate;
  onChange: ChangeFields;
}

export const DateChips = memo(function Dates({date, onChange}: DateChipsProps) {
  const {t} = useTranslation();
  const dayName = useDayName();
  const today = useAppSelector(selectToday);
  const [picking, setPicking] = useState(false);
  const soon = [today, addDays(today, 1)];
  const later = dateRange(addDays(today, 2), addDays(today, 7));
  const other = !soon.includes(date);
  const chip = (each: IsoDate) => (
    <Chip
      key={each}
      label={dayName(each)}
      selected={each === date}
      onPress={() => onChange({date: each})}
    />
  );

  return (
    <>
      <ChipRow scrolls label={t('editor.date')}>
        {soon.map(chip)}
        <Chip
          icon="calendar"
          look={other ? 'chosen' : 'neutral'}
          label={other ? dayName(date) : t('editor.date')}
          spoken={
            other
              ? `${t('editor.otherDate')}: ${dayName(date)}`
              : t('editor.otherDate')
          }
          onPress={() => setPicking(true)}
        />
        {later.map(chip)}
      </ChipRow>
      {picking && (
        <PickerSheet
          mode="date"
          title={t('editor.date')}
          value={date}
          onPick={picked => onChange({date: picked})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
