import {useState} from 'react';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {PickerSheet} from '../../../components/sheets/PickerSheet';
import {addDays} from '../../../domain/time/dates';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {DAILY, type Repeat} from '../../../model/repeat';
import {useFormat} from '../../../queries/useStore';
import type {FieldProps} from '../form/useField';

interface RepeatEndProps extends FieldProps {
  repeat: Repeat | null;
  date: IsoDate;
  untilDate: IsoDate | null;
}

/** Where the picker starts, for a series that has no end yet. */
const FIRST_GUESS_DAYS = 28;

/** What limits a series: its last date, and Ramadan. */
export function RepeatEnd({form, repeat, date, untilDate}: RepeatEndProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const ramadanOnly = repeat?.ramadanOnly ?? false;
  return (
    <ChipRow>
      <Chip
        disabled={!repeat}
        icon="calendar-end"
        look={untilDate ? 'chosen' : 'neutral'}
        label={
          untilDate
            ? t('repeat.endsOn', {date: format.date(untilDate, 'year')})
            : t('repeat.endDate')
        }
        onPress={() => setPicking(true)}
      />
      {untilDate && (
        <Chip
          icon="close"
          label={t('repeat.noEnd')}
          onPress={() => form.change({untilDate: null})}
        />
      )}
      <Chip
        icon="moon-waning-crescent"
        label={t('repeat.onlyInRamadan')}
        selected={ramadanOnly}
        onPress={() =>
          form.change({
            repeat: {...(repeat ?? DAILY), ramadanOnly: !ramadanOnly},
          })
        }
      />
      {picking && (
        <PickerSheet
          mode="date"
          title={t('repeat.endDate')}
          value={untilDate ?? addDays(date, FIRST_GUESS_DAYS)}
          onPick={picked => form.change({untilDate: picked})}
          onClose={() => setPicking(false)}
        />
      )}
    </ChipRow>
  );
}
