import {Keyboard, StyleSheet, View} from 'react-native';
import {TextField} from '../../../components/forms/TextField';
import {useTranslation} from '../../../i18n/useTranslation';
import {TASK_LIMITS} from '../../../model/task';
import {sora, space} from '../../../theme';
import {useField, type FieldProps} from '../form/useField';
import {TitleChips} from './TitleChips';

interface TitleFieldProps extends FieldProps {
  /** Whether Save has been tried. */
  checked: boolean;
  lastSaved: string | null;
  onSubmit(): void;
}

function TitleInput({
  form,
  checked,
  onSubmit,
}: Omit<TitleFieldProps, 'lastSaved'>) {
  const {t} = useTranslation();
  const typed = useField(form, ({state}) => state.draft.title);
  const isNew = useField(form, ({state}) => state.isNew);
  const error = useField(form, ({draft, state}) => {
    const {length} = draft.title.trim();
    if (length > TASK_LIMITS.title && state.pasted.length === 0) {
      return t('common.tooLong', {limit: TASK_LIMITS.title, length});
    }
    return checked && length === 0 ? t('editor.titleRequired') : null;
  });
  return (
    <TextField
      ref={input => form.register('title', input)}
      hideLabel
      label={t('editor.title')}
      placeholder={t('editor.titlePlaceholder')}
      value={typed}
      onChangeText={form.typeTitle}
      error={error}
      autoFocus={isNew}
      multiline
      blurOnSubmit
      enterKeyHint="done"
      // On a phone's keyboard Enter only reveals the rest of the form.
      onSubmitEditing={() => !Keyboard.isVisible() && onSubmit()}
      style={styles.input}
    />
  );
}

export function TitleField({lastSaved, ...props}: TitleFieldProps) {
  const isNew = useField(props.form, ({state}) => state.isNew);
  return (
    <View style={isNew && styles.withChips}>
      <TitleInput {...props} />
      {isNew && (
        <TitleChips
          form={props.form}
          lastSaved={lastSaved}
          onSplit={props.onSubmit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 48, maxHeight: 140, fontFamily: sora.medium},
  withChips: {marginBottom: -space.sm},
});
