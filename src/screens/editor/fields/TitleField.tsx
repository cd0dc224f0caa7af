import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type TextInput} from 'react-native';
import {TextField} from '../../../components/forms/TextField';
import {TASK_LIMITS} from '../../../model/task';
import {sora, space} from '../../../theme';
import type {useEditorState} from '../useEditorState';
import {TitleChips} from './TitleChips';

interface TitleFieldProps {
  editor: ReturnType<typeof useEditorState>;
  inputRef: Ref<TextInput>;
  /** Whether Save has been tried. */
  checked: boolean;
  onSubmit(): void;
}

export function TitleField({
  editor,
  inputRef,
  checked,
  onSubmit,
}: TitleFieldProps) {
  const {t} = useTranslation();
  const {state, draft, actions} = editor;
  const {length} = draft.title.trim();
  const tooLong =
    length > TASK_LIMITS.title &&
    t('common.tooLong', {limit: TASK_LIMITS.title, length});
  const missing = checked && length === 0 && t('editor.titleRequired');

  return (
    <View style={state.isNew && styles.withChips}>
      <TextField
        ref={inputRef}
        label={t('editor.title')}
        hideLabel
        placeholder={t('editor.titlePlaceholder')}
        value={state.draft.title}
        onChangeText={text =>
          actions.change({title: text.replace(/\s*[\r\n]\s*/g, ' ')})
        }
        error={tooLong || missing || null}
        autoFocus={state.isNew}
        multiline
        blurOnSubmit
        enterKeyHint="done"
        // On a phone's keyboard Enter only reveals the rest of the form.
        onSubmitEditing={() => !Keyboard.isVisible() && onSubmit()}
        style={styles.input}
      />
      {state.isNew && <TitleChips editor={editor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 48, maxHeight: 140, fontFamily: sora.medium},
  withChips: {marginBottom: -space.ms},
});
