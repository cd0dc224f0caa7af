import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Segmented} from '../../components/forms/Segmented';
import type {Report} from '../../domain/insights/report';
import {useTranslation} from '../../i18n/useTranslation';
import type {CardProps} from './detail';
import {FindingCard} from './FindingCard';
import {Headlines} from './Headlines';
import {CountingSheet} from './sheets/CountingSheet';
import {PlanView} from './views/PlanView';
import {PrayersView} from './views/PrayersView';
import {WorkView} from './views/WorkView';

interface ReportViewsProps extends CardProps {
  goalMin: number;
}

const VIEWS = ['done', 'minutes', 'plan', 'prayers'] as const;
type ViewName = (typeof VIEWS)[number];

/** The first view that has something to show. */
function firstFilled({done, minutes, activity}: Report): ViewName {
  if (done.total === 0 && minutes.total > 0) {
    return 'minutes';
  }
  const marked = activity.prayers.some(each => each.status !== 'unset');
  return done.total === 0 && marked ? 'prayers' : 'done';
}

export function ReportViews({report, goalMin, onOpen}: ReportViewsProps) {
  const {t} = useTranslation();
  const [view, setView] = useState(() => firstFilled(report));
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Headlines report={report} onOpen={onOpen} />
      <FindingCard report={report} onOpen={onOpen} />
      <Segmented<ViewName>
        label={t('insights.show')}
        options={VIEWS.map(value => ({
          value,
          label: t(`insights.view.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {(view === 'done' || view === 'minutes') && (
        <WorkView
          report={report}
          metric={view}
          goalMin={goalMin}
          onOpen={onOpen}
        />
      )}
      {view === 'plan' && <PlanView report={report} onOpen={onOpen} />}
      {view === 'prayers' && <PrayersView report={report} onOpen={onOpen} />}
      <Button
        look="plain"
        icon="help-circle-outline"
        label={t('insights.counting.title')}
        onPress={() => setExplaining(true)}
      />
      {explaining && <CountingSheet onClose={() => setExplaining(false)} />}
    </>
  );
}
