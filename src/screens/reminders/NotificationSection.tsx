import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {ListRow} from '../../components/lists/ListRow';
import {Section} from '../../components/layout/Section';
import {REVIEW_AFTER_ISHA_MIN} from '../../domain/reminders/planReminders';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../queries/useStore';
import {chooseReminders} from '../../store/reminders/permission';
import {selectSettings} from '../../store/selectors';
import {PauseBanner} from '../ibadat/PauseControls';
import {ReminderObstacle} from './ReminderObstacle';

const SWITCHES = [
  {key: 'prayerReminders', icon: 'bell-outline'},
  {key: 'reviewReminder', icon: 'notebook-heart-outline'},
] as const;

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
  const duration = format.duration(REVIEW_AFTER_ISHA_MIN);

  return (
    <Section title={t('reminders.title')}>
      <ReminderObstacle anyOn={on.prayerReminders || on.reviewReminder} />
      {on.prayerReminders && <PauseBanner />}
      <View>
        {SWITCHES.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`reminders.${key}`)}
            detail={t(`reminders.${key}Detail`, {duration})}
            on={on[key]}
            disabled={!usable}
            onPress={() => dispatch(chooseReminders({...on, [key]: !on[key]}))}
          />
        ))}
      </View>
      {usable && !worksWhenClosed && (
        <AppText variant="small" tone="muted">
          {t('reminders.whileOpen')}
        </AppText>
      )}
    </Section>
  );
}
