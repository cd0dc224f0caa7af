import {useTranslation} from 'react-i18next';
import {OptionRow} from '../../components/forms/OptionRow';
import type {PrayerDay} from '../../domain/prayer/prayerDay';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../queries/useStore';
import {selectNow, selectToday} from '../../store/selectors';
import {PauseBanner} from '../ibadat/PauseControls';
import {ReminderOffer} from '../reminders/ReminderOffer';

interface DayEndProps {
  day: PrayerDay;
}

/** What follows the Isha block: the review, and the state of the reminders. */
export function DayEnd({day: {date, windows}}: DayEndProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isToday = useAppSelector(selectToday) === date;
  const evening = useAppSelector(
    state => selectNow(state) >= windows.isha.adhan,
  );
  return (
    <>
      {evening && (
        <OptionRow
          icon="notebook-heart-outline"
          label={t('more.Review')}
          detail={t('review.invitation')}
          onPress={() => navigation.navigate('Review', {date})}
        />
      )}
      {isToday && <PauseBanner />}
      {isToday && <ReminderOffer />}
    </>
  );
}
