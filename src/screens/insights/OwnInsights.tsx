import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import type {ProjectFilter} from '../../domain/insights/activity';
import {nextOccasion, type Occasion} from '../../domain/insights/nextOccasion';
import {NO_PROJECT} from '../../domain/insights/tally';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useReport} from '../../queries/insights';
import {useProjects} from '../../queries/projects';
import {useAppSelector, useAppStore} from '../../queries/useStore';
import {selectAlmanac, selectNow} from '../../store/selectors';
import type {Detail} from './detail';
import {ExportButton} from './ExportButton';
import {PeriodBar} from './PeriodBar';
import {ReportViews} from './ReportViews';
import {DetailSheet} from './sheets/DetailSheet';

interface OwnInsightsProps {
  weeks: number;
  page: number;
  onPage(page: number): void;
}

export function OwnInsights({weeks, page, onPage}: OwnInsightsProps) {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const goalMin = useAppSelector(state => state.settings.weeklyGoalMin);
  const {byId} = useProjects();
  const [filter, setFilter] = useState<ProjectFilter>(null);
  const [detail, setDetail] = useState<Detail | null>(null);
  const project = filter === NO_PROJECT || byId.has(filter) ? filter : null;
  const {live, shown} = useReport(weeks, page, project);

  function plan(when: Occasion) {
    const state = store.getState();
    const almanac = selectAlmanac(state);
    const occasion = almanac && nextOccasion(almanac, selectNow(state), when);
    const projectId = project && project !== NO_PROJECT ? project : undefined;
    setDetail(null);
    navigation.navigate('TaskEditor', {...occasion, projectId});
  }

  if (shown === undefined || live.failed) {
    return <Pending live={live} />;
  }
  if (shown === null) {
    return (
      <EmptyState
        icon="map-marker-outline"
        title={t('insights.noPlace.title')}
        text={t('insights.noPlace.text')}>
        <Button
          label={t('insights.noPlace.action')}
          onPress={() => navigation.navigate('TimesSetup')}
        />
      </EmptyState>
    );
  }
  const {activity, report} = shown;
  const {period} = report;
  const {firstDate} = activity;
  if (firstDate === null) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('insights.empty.title')}
        text={t('insights.empty.text')}>
        <Button
          label={t('insights.empty.action')}
          onPress={() => navigation.navigate('TaskEditor')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <PeriodBar
        period={period}
        atStart={period.from <= firstDate}
        atEnd={page === 0}
        onStep={step => onPage(page - step)}
        project={project}
        onFilter={setFilter}
      />
      <ReportViews report={report} goalMin={goalMin} onOpen={setDetail} />
      {report.done.total + report.minutes.total > 0 && (
        <ExportButton report={report} />
      )}
      {detail && focused && (
        <DetailSheet
          detail={detail}
          report={report}
          activity={activity}
          project={project}
          onPlan={plan}
          onClose={() => setDetail(null)}
        />
      )}
    </>
  );
}
