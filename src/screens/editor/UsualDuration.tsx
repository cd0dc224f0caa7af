import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Chip} from '../../components/forms/Chip';
import {Icon} from '../../components/basics/Icon';
import {useUsualDuration} from '../../queries/time';
import {useAppSelector, useFormat} from '../../queries/useStore';
import {selectAccess} from '../../store/selectors';
import {space} from '../../theme';

interface UsualDurationProps {
  title: string;
  durationMin: number;
  onUse(minutes: number): void;
}

function Hint({title, durationMin, onUse}: UsualDurationProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const usual = useUsualDuration(title);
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
          onPress={() => onUse(usual.minutes)}
        />
      )}
    </View>
  );
}

/** For Premium users: how long tasks with this title have taken. */
export function UsualDuration(props: UsualDurationProps) {
  const {premium} = useAppSelector(selectAccess);
  return premium && props.title.trim() ? <Hint {...props} /> : null;
}

const styles = StyleSheet.create({
  hint: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  words: {flex: 1},
});
