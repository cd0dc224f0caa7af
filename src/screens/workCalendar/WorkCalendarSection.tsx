import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useWorkCalendar} from '../../queries/workCalendar';
import {useReadTime} from './useReadTime';

export function WorkCalendarSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readTime = useReadTime();
  const calendar = useWorkCalendar().data;
  const source = calendar?.subscribed ? 'fromAddress' : 'fromFile';
  return (
    <Section title={t('workCalendar.title')}>
      <ListRow
        icon="calendar-import"
        title={
          calendar
            ? calendar.name || t('workCalendar.title')
            : t('workCalendar.add')
        }
        detail={
          calendar
            ? t(`workCalendar.${source}`, {when: readTime(calendar)})
            : t('workCalendar.addDetail')
        }
        onPress={() => navigation.navigate('WorkCalendar')}
      />
    </Section>
  );
}
