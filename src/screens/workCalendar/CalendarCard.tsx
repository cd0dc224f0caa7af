import {AppText} from '../../components/basics/AppText';
import {Card} from '../../components/basics/Card';
import {useTranslation} from '../../i18n/useTranslation';
import type {WorkCalendar} from '../../model/workCalendar';
import {useReadTime} from './useReadTime';

/** The stored calendar: its name, how old it is, and what went wrong. */
export function CalendarCard({calendar}: {calendar: WorkCalendar}) {
  const {t} = useTranslation();
  const when = useReadTime()(calendar);
  const {name, subscribed, failure, doubts} = calendar;
  return (
    <Card>
      <AppText variant="subheading" tone="heading">
        {name || t('workCalendar.title')}
      </AppText>
      <AppText variant="small" tone="muted">
        {t(subscribed ? 'workCalendar.fromAddress' : 'workCalendar.fromFile', {
          when,
        })}
      </AppText>
      {doubts > 0 && (
        <AppText variant="small" tone="warning">
          {t('workCalendar.doubts', {count: doubts})}
        </AppText>
      )}
      {failure && (
        <AppText variant="small" tone="warning">
          {`${t('workCalendar.stale', {when})} ${t(`workCalendar.failure.${failure}`)}`}
        </AppText>
      )}
    </Card>
  );
}
