import {memo, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {TextField} from '../../../components/forms/TextField';
import {TASK_LIMITS} from '../../../model/task';
import type {ChangeFields} from '../useEditorState';

interface NotesFieldProps {
  notes: string;
  inputRef: Ref<TextInput>;
  onChange: ChangeFields;
}

export const NotesField = memo(function Notes({
  notes,
  inputRef,
  onChange,
}: NotesFieldProps) {
  const {t} = useTranslation();
  const size = {limit: TASK_LIMITS.notes, length: notes.length};
  return (
    <TextField
      ref={inputRef}
      multiline
      label={t('editor.notes')}
      value={notes}
      onChangeText={text => onChange({notes: text})}
      error={size.length > size.limit ? t('common.tooLong', size) : null}
    />
  );
});
