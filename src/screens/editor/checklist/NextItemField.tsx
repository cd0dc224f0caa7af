import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {isItemTooLong, readLines} from '../../../domain/tasks/checklist';
import {useTranslation} from '../../../i18n/useTranslation';
import {TASK_LIMITS} from '../../../model/task';
import {TOUCH, usePalette} from '../../../theme';
import {useField, type FieldProps} from '../form/useField';
import {useRowStyles} from './ChecklistRow';

interface NextItemFieldProps extends FieldProps {
  onType(text: string): void;
}

/** "Add item". Its error stands above it, as a long paste would push it out of sight. */
export function NextItemField({form, onType}: NextItemFieldProps) {
  const {t} = useTranslation();
  const rowStyles = useRowStyles();
  const palette = usePalette();
  const text = useField(form, ({state}) => state.nextItem);
  const count = useField(form, ({draft}) => draft.checklist.length);
  const lines = readLines(text);
  const tooLong = lines.find(line => isItemTooLong(line.text));
  const total = count + lines.length;
  const error =
    total > TASK_LIMITS.checklistItems
      ? t('checklist.tooMany', {limit: TASK_LIMITS.checklistItems, total})
      : tooLong &&
        t('common.tooLong', {
          limit: TASK_LIMITS.checklistText,
          length: tooLong.text.length,
        });

  return (
    <>
      {error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="small"
          tone="error"
          style={styles.error}>
          {error}
        </AppText>
      )}
      <View style={rowStyles.row}>
        <View style={rowStyles.control}>
          <Icon name="plus" tone="primary" />
        </View>
        <TextInput
          ref={input => form.register('nextItem', input)}
          multiline
          aria-label={t('checklist.add')}
          aria-invalid={Boolean(error)}
          placeholder={t('checklist.add')}
          placeholderTextColor={palette.primary}
          value={text}
          onChangeText={onType}
          style={[rowStyles.input, styles.input]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  error: {marginLeft: TOUCH + 4, marginRight: 10},
  input: {flex: 1, minWidth: 0, marginRight: 10},
});
