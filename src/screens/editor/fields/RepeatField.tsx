import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {RECURRENCES, type Recurrence} from '../../../model/task';
import type {ChangeFields} from '../useEditorState';

interface RepeatFieldProps {
  recurrence: Recurrence;
  onChange: ChangeFields;
}

export const RepeatField = memo(function Repeats({
  recurrence,
  onChange,
}: RepeatFieldProps) {
  const {t} = useTranslation();
  return (
    <ChipRow scrolls label={t('editor.repeat')}>
      {RECURRENCES.map(value => (
        <Chip
          key={value}
          icon={value === 'none' ? undefined : 'repeat'}
          label={t(`editor.repeats.${value}`)}
          selected={value === recurrence}
          onPress={() => onChange({recurrence: value})}
        />
      ))}
    </ChipRow>
  );
});
