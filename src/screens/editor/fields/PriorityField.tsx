import {useState} from 'react';
import {Chip} from '../../../components/forms/Chip';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRIORITIES} from '../../../model/task';
import {usePalette} from '../../../theme';
import {useField, type FieldProps} from '../form/useField';

const TONES = {
  high: 'error',
  medium: 'warning',
  low: 'muted',
  none: 'heading',
} as const;
const flagOf = (priority: string) =>
  priority === 'none' ? 'flag-outline' : 'flag';

export function PriorityField({form}: FieldProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const priority = useField(form, ({draft}) => draft.priority);
  const [open, setOpen] = useState(false);
  const label = t('editor.priority');
  const name = t(`priority.${priority}`);
  const set = priority !== 'none';
  return (
    <>
      <Chip
        icon={flagOf(priority)}
        iconTone={TONES[priority]}
        look={set ? 'chosen' : 'neutral'}
        label={set ? name : label}
        spoken={set ? `${label}: ${name}` : label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          subtitle={t('editor.priorityHint')}
          options={[...PRIORITIES].reverse().map(value => ({
            value,
            label: t(`priority.${value}`),
            icon: flagOf(value),
            iconColor: palette[TONES[value]],
          }))}
          value={priority}
          onChoose={chosen => form.change({priority: chosen})}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
