import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/basics/AppText';
import {Banner} from '../../components/basics/Banner';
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
import {renewReminders} from '../../store/reminders/renew';
import {selectSettings} from '../../store/selectors';
import {PauseBanner} from '../ibadat/PauseControls';

const SWITCHES = [
  {key: 'prayerReminders', icon: 'bell-outline'},
  {key: 'reviewReminder', icon: 'notebook-heart-outline'},
] as const;

/** What stands in the reminders' way, and how to remove it. */
function Obstacle({anyOn}: {anyOn: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {openSettings} = useServices().notifier;
  const {permission, failed} = useAppSelector(state => state.reminders);
  const located = useAppSelector(state => state.settings.place !== null);
  const open = (page: 'notifications' | 'alarms') =>
    openSettings && {
      label: t('reminders.openSettings'),
      onPress: () => openSettings(page),
    };

  if (permission?.status === 'unsupported') {
    return <Banner text={t('reminders.unsupported')} />;
  }
  if (permission?.status === 'denied') {
    const text = t(`reminders.${openSettings ? 'denied' : 'deniedInBrowser'}`);
    return <Banner kind="warning" text={text} action={open('notifications')} />;
  }
  if (failed) {
    const onPress = () => dispatch(renewReminders());
    const retry = {label: t('common.retry'), onPress};
    return <Banner kind="error" text={t('reminders.failed')} action={retry} />;
  }
  if (anyOn && !located) {
    return <Banner text={t('reminders.noPlace')} />;
  }
  if (anyOn && !permission?.exact) {
    const text = t('reminders.inexact');
    return <Banner kind="warning" text={text} action={open('alarms')} />;
  }
  return null;
}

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
      <Obstacle anyOn={on.prayerReminders || on.reviewReminder} />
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
