import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Icon} from '../../../components/basics/Icon';
import {Touch} from '../../../components/basics/Touch';
import {useTranslation} from '../../../i18n/useTranslation';
import {space} from '../../../theme';
import {useField, type FieldProps} from '../form/useField';

/** For an appointment, such as a shift or a journey, that is in no prayer's way. */
export function CanPrayField({form}: FieldProps) {
  const {t} = useTranslation();
  const on = useField(form, ({draft}) => draft.canPrayDuring);
  const fixed = useField(
    form,
    ({draft}) => draft.anchorMode === 'fixed' && !draft.later,
  );
  return (
    (fixed || on) && (
      <Touch
        role="checkbox"
        aria-checked={on}
        aria-label={t('when.canPray')}
        onPress={() => form.change({canPrayDuring: !on})}
        style={styles.row}>
        <Icon
          name={on ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone="primary"
        />
        <AppText variant="label" style={styles.words}>
          {t('when.canPray')}
        </AppText>
      </Touch>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
  },
  words: {flex: 1},
});
