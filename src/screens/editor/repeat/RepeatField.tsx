import {useEffect, useState} from 'react';
import {Chip} from '../../../components/forms/Chip';
import {describeRepeat, nameRepeat} from '../../../i18n/describeRepeat';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import {useField, type FieldProps} from '../form/useField';
import {RepeatSheet} from './RepeatSheet';

export function RepeatField({form}: FieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const repeat = useField(form, ({draft}) => draft.repeat);
  const untilDate = useField(form, ({draft}) => draft.untilDate);
  const [open, setOpen] = useState(false);
  const label = t('editor.repeat');
  // The sheet is where a series with no date says so.
  useEffect(
    () => form.register('repeat', {focus: () => setOpen(true)}),
    [form],
  );
  return (
    <>
      <Chip
        icon="repeat"
        look={repeat ? 'chosen' : 'neutral'}
        label={repeat ? nameRepeat(repeat, format) : label}
        spoken={
          repeat
            ? `${label}: ${describeRepeat(repeat, format, untilDate)}`
            : label
        }
        onPress={() => setOpen(true)}
      />
      {open && <RepeatSheet form={form} onClose={() => setOpen(false)} />}
    </>
  );
}
