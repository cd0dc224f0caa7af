import {Banner} from '../../components/basics/Banner';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useWorkCalendar} from '../../queries/workCalendar';
import {useReadTime} from './useReadTime';

/** Says how old the events are while a subscription cannot be refreshed. */
export function CalendarBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readTime = useReadTime();
  const calendar = useWorkCalendar().data;
  return calendar?.failure ? (
    <Banner
      text={t('workCalendar.stale', {when: readTime(calendar)})}
      action={{
        label: t('workCalendar.why'),
        onPress: () => navigation.navigate('WorkCalendar'),
      }}
    />
  ) : null;
}
