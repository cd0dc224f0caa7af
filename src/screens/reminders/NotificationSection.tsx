import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {REVIEW_AFTER_ISHA_MIN} from '../../domain/reminders/dayReminders';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../queries/useStore';
import {chooseReminders} from '../../store/reminders/permission';
import {selectSettings} from '../../store/selectors';
import {updateSettings} from '../../store/settings/settings';
import {PauseBanner} from '../ibadat/PauseControls';
import {LeadRow} from './LeadRow';
import {PrayerAlerts} from './PrayerAlerts';
import {ReminderObstacle} from './ReminderObstacle';

export function NotificationSection() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {worksWhenClosed} = useServices().notifier;
  const settings = useAppSelector(selectSettings);
  const status = useAppSelector(state => state.reminders.permission?.status);
  const granted = status === 'granted';
  const usable = granted || status === 'unasked';
  const on = {
    prayerReminders: granted && settings.prayerReminders,
    reviewReminder: granted && settings.reviewReminder,
  };
  const switchOf = (key: keyof typeof on) => ({
    on: on[key],
    disabled: !usable,
    onPress: () => dispatch(chooseReminders({...on, [key]: !on[key]})),
  });
  const duration = format.duration(REVIEW_AFTER_ISHA_MIN);

  return (
    <Section title={t('reminders.title')}>
      <ReminderObstacle anyOn={granted} />
      {on.prayerReminders && <PauseBanner />}
      <View>
        <ListRow
          icon="bell-outline"
          title={t('reminders.prayerReminders')}
          {...switchOf('prayerReminders')}
        />
        {on.prayerReminders && <PrayerAlerts />}
        <ListRow
          icon="notebook-heart-outline"
          title={t('reminders.reviewReminder')}
          detail={t('reminders.reviewReminderDetail', {duration})}
          {...switchOf('reviewReminder')}
        />
        <LeadRow
          icon="calendar-clock-outline"
          title={t('reminders.appointments')}
          choices={[0, 5, 10, 15, 30, 60]}
          value={settings.appointmentReminderMin}
          disabled={!usable}
          onChange={appointmentReminderMin =>
            dispatch(updateSettings({appointmentReminderMin}))
          }
        />
      </View>
      {usable && !worksWhenClosed && (
        <AppText variant="small" tone="muted">
          {t('reminders.whileOpen')}
        </AppText>
      )}
    </Section>
  );
}
