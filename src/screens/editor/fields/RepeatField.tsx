import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {RECURRENCES, usualRepeat} from '../../../domain/tasks/editorState';
import type {Repeat} from '../../../model/repeat';
import type {ChangeFields} from '../useEditorState';

interface RepeatFieldProps {
  repeat: Repeat | null;
  date: string;
  onChange: ChangeFields;
}

export const RepeatField = memo(function Repeats({
  repeat,
  date,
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
          selected={usualRepeat(value, date)?.unit === repeat?.unit}
          onPress={() => onChange({repeat: usualRepeat(value, date)})}
        />
      ))}
    </ChipRow>
  );
});
