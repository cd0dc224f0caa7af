import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Chip} from '../../components/forms/Chip';
import {Icon} from '../../components/basics/Icon';
import {useTranslation} from '../../i18n/useTranslation';
import {TASK_LIMITS} from '../../model/task';
import {useUsualDuration} from '../../queries/time';
import {useFormat} from '../../queries/useStore';
import {space} from '../../theme';
import {useField, type FieldProps} from './form/useField';

/** How long tasks with this title have taken. */
export function UsualDuration({form}: FieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const title = useField(form, ({draft}) =>
    draft.title.slice(0, TASK_LIMITS.title),
  );
  const durationMin = useField(form, ({draft}) => draft.durationMin);
  const usual = useUsualDuration(useDeferredValue(title));
  if (!usual) {
    return null;
  }
  const duration = format.duration(usual.minutes);
  return (
    <View style={styles.hint}>
      <Icon name="timer-sand" size={16} tone="muted" />
      <AppText variant="small" tone="muted" style={styles.words}>
        {t('time.usual', {duration, samples: usual.samples})}
      </AppText>
      {usual.minutes !== durationMin && (
        <Chip
          look="action"
          label={t('time.useUsual')}
          spoken={`${t('time.useUsual')}: ${duration}`}
          onPress={() => form.change({durationMin: usual.minutes})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  words: {flex: 1},
});
