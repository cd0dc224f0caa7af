import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {IconButton} from '../../components/basics/IconButton';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {currentStreak} from '../../domain/practices/streaks';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {
  usePractices,
  useRecentHistory,
  useTimingWords,
} from '../../queries/practices';
import type {Practice} from '../../model/worship';
import {space} from '../../theme';
import {BadgeShelf} from '../badges/BadgeShelf';
import {HistoryGrid} from './HistoryGrid';
import {MissingPractice} from './MissingPractice';

function StreakSummary({practice}: {practice: Practice}) {
  const {t} = useTranslation();
  const timingWords = useTimingWords();
  const live = useRecentHistory(practice.id);
  if (!live.data) {
    return <Pending live={live} />;
  }
  const count = currentStreak(live.data);
  return (
    <Card pale style={styles.summary}>
      <Icon name="fire" size={40} tone={count > 0 ? 'warning' : 'muted'} />
      <View style={styles.words}>
        <AppText variant="title" tone="heading" aria-live="polite">
          {t('ibadat.days', {count})}
        </AppText>
        <AppText variant="small" tone="label">
          {t('ibadat.streak')} ·{' '}
          {practice.active ? timingWords(practice) : t('ibadat.stopped')}
        </AppText>
      </View>
    </Card>
  );
}

export function PracticeScreen({route}: ScreenProps<'Practice'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {practiceId} = route.params;
  const live = usePractices();
  const practice = live.data?.find(each => each.id === practiceId);
  if (!practice) {
    return <MissingPractice live={live} />;
  }
  const edit = (
    <IconButton
      icon="pencil-outline"
      label={t('practiceForm.editTitle')}
      onPress={() => navigation.navigate('PracticeEditor', {practiceId})}
    />
  );
  return (
    <Screen title={practice.name} actions={edit}>
      <StreakSummary practice={practice} />
      <HistoryGrid practice={practice} />
      <Section title={t('more.Badges')}>
        <BadgeShelf practiceId={practiceId} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
