import {Banner} from '../../components/basics/Banner';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../queries/useStore';
import {renewReminders} from '../../store/reminders/renew';

interface ReminderObstacleProps {
  /** False while no reminder is chosen, so that only a refusal matters. */
  anyOn?: boolean;
}

/** What stands in the reminders' way, and how to remove it. */
export function ReminderObstacle({anyOn = true}: ReminderObstacleProps) {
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
  if (anyOn && permission?.status === 'granted' && !permission.exact) {
    const text = t('reminders.inexact');
    return <Banner kind="warning" text={text} action={open('alarms')} />;
  }
  return null;
}
