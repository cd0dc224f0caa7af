import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {useTranslation} from '../../i18n/useTranslation';
import {space} from '../../theme';

const FEATURES = [
  ['insights', 'chart-bar'],
  ['calendar', 'calendar-month'],
  ['sharing', 'account-multiple-outline'],
  ['milestones', 'flag-checkered'],
  ['unlimited', 'infinity'],
] as const;

export function FeatureList() {
  const {t} = useTranslation();
  return (
    <Card pale role="list" style={styles.list}>
      {FEATURES.map(([name, icon]) => (
        <View key={name} role="listitem" style={styles.feature}>
          <Icon name={icon} tone="primary" />
          <AppText variant="label" tone="heading" style={styles.words}>
            {t(`paywall.feature.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.ms},
  feature: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
