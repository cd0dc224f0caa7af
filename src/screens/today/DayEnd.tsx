import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {OptionRow} from '../../components/forms/OptionRow';
import {Pending} from '../../components/layout/Pending';
import type {PrayerDay} from '../../domain/prayer/prayerDay';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {selectNow, selectToday} from '../../store/selectors';
import {space} from '../../theme';
import {PauseBanner} from '../ibadat/PauseControls';
import {ReminderOffer} from '../reminders/ReminderOffer';

interface DayEndProps {
  day: PrayerDay;
  loaded: boolean;
  failed: boolean;
  retry(): void;
  /** Whether nothing is planned on a day that is still to be lived. */
  isEmpty: boolean;
}

/** What follows the Isha block: the review, and the state of the reminders. */
export function DayEnd({
  day: {date, windows},
  loaded,
  failed,
  retry,
  isEmpty,
}: DayEndProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isToday = useAppSelector(selectToday) === date;
  const evening = useAppSelector(
    state => selectNow(state) >= windows.isha.adhan,
  );
  return (
    <View style={styles.end}>
      <Pending live={{data: loaded || undefined, failed, retry}} />
      {isEmpty && (
        <AppText variant="small" tone="muted" style={styles.hint}>
          {t('today.firstTask')}
        </AppText>
      )}
      {loaded && evening && (
        <OptionRow
          icon="notebook-heart-outline"
          label={t('more.Review')}
          detail={t('review.invitation')}
          onPress={() => navigation.navigate('Review', {date})}
        />
      )}
      {loaded && isToday && <PauseBanner />}
      {loaded && isToday && <ReminderOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for the last row to clear the add button and a toast.
  end: {gap: space.ms, padding: space.md, paddingBottom: 96},
  hint: {textAlign: 'center'},
});
