import {useState} from 'react';
import {Chip} from '../../../components/forms/Chip';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {useTranslation} from '../../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../../queries/useStore';
import {askForNotifications} from '../../../store/reminders/permission';
import {useField, type FieldProps} from '../form/useField';

const MINUTES_BEFORE = [0, 5, 10, 15, 30, 60, 120, 24 * 60];

export function ReminderField({form}: FieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const reminderMin = useField(form, ({draft}) => draft.reminderMin);
  const denied = useAppSelector(
    state => state.reminders.permission?.status === 'denied',
  );
  const [open, setOpen] = useState(false);
  const label = t('editor.reminder');
  const set = reminderMin !== null;
  const choices = [...new Set([...MINUTES_BEFORE, reminderMin ?? 0])].sort(
    (a, b) => a - b,
  );
  const nameOf = (minutes: number) =>
    minutes === 0
      ? t('editor.atStart')
      : t('editor.earlier', {duration: format.duration(minutes)});
  const short = reminderMin ? format.duration(reminderMin) : nameOf(0);

  function choose(minutes: number | null) {
    form.change({reminderMin: minutes});
    if (minutes !== null) {
      dispatch(askForNotifications());
    }
  }

  return (
    <>
      <Chip
        icon={set && denied ? 'bell-off-outline' : 'bell-outline'}
        look={set ? 'chosen' : 'neutral'}
        label={set ? short : label}
        spoken={set ? `${label}: ${nameOf(reminderMin)}` : label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          subtitle={denied ? t('editor.remindersDenied') : undefined}
          options={[
            {value: null, label: t('editor.noReminder')},
            ...choices.map(value => ({value, label: nameOf(value)})),
          ]}
          value={reminderMin}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
