import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import type {Priority} from '../../../model/task';
import type {ChangeFields} from '../useEditorState';

interface PriorityFieldProps {
  priority: Priority;
  onChange: ChangeFields;
}

const FLAGS = [
  {value: 'high', tone: 'error'},
  {value: 'medium', tone: 'warning'},
  {value: 'low', tone: 'muted'},
] as const;

export const PriorityField = memo(function Flags({
  priority,
  onChange,
}: PriorityFieldProps) {
  const {t} = useTranslation();
  return (
    <ChipRow scrolls label={t('editor.priority')}>
      {FLAGS.map(({value, tone}) => (
        <Chip
          key={value}
          icon={value === priority ? 'flag' : 'flag-outline'}
          iconTone={tone}
          label={t(`priority.${value}`)}
          spoken={`${t('editor.priority')}: ${t(`priority.${value}`)}`}
          selected={value === priority}
          onPress={() =>
            onChange({priority: value === priority ? 'none' : value})
          }
        />
      ))}
    </ChipRow>
  );
});
