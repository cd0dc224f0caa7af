import {TextField} from '../../../components/forms/TextField';
import {useTranslation} from '../../../i18n/useTranslation';
import {TASK_LIMITS} from '../../../model/task';
import {useField, type FieldProps} from '../form/useField';

export function NotesField({form}: FieldProps) {
  const {t} = useTranslation();
  const notes = useField(form, ({draft}) => draft.notes);
  const size = {limit: TASK_LIMITS.notes, length: notes.length};
  return (
    <TextField
      ref={input => form.register('notes', input)}
      multiline
      label={t('editor.notes')}
      value={notes}
      onChangeText={text => form.change({notes: text})}
      error={size.length > size.limit ? t('common.tooLong', size) : null}
    />
  );
}
