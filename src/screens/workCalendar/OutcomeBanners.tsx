import {Banner} from '../../components/basics/Banner';
import {useTranslation} from '../../i18n/useTranslation';
import type {CalendarOutcome} from '../../store/workCalendar/calendar';

const MOST_NAMED = 10;

export function OutcomeBanners({outcome}: {outcome: CalendarOutcome}) {
  const {t} = useTranslation();
  if ('failure' in outcome) {
    return (
      <Banner
        kind="error"
        text={t(`workCalendar.failure.${outcome.failure}`)}
      />
    );
  }
  const problems = outcome.problems.slice(0, MOST_NAMED).map(({code, value}) =>
    t(`workCalendar.problem.${code}`, {
      value: value || t('workCalendar.untitled'),
    }),
  );
  return (
    <>
      <Banner text={t('workCalendar.read', {count: outcome.count})} />
      {problems.length > 0 && (
        <Banner kind="warning" text={problems.join('\n')} />
      )}
    </>
  );
}
