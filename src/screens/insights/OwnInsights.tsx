import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {nextOccasion, type Occasion} from '../../domain/insights/nextOccasion';
import {NO_PROJECT, type ProjectFilter} from '../../domain/insights/ledger';
import {periodBefore} from '../../domain/insights/period';
import {isBlank} from '../../domain/insights/report';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useProjects} from '../../queries/projects';
import {useAppSelector, useAppStore, useFormat} from '../../queries/useStore';
import {selectAlmanac, selectNow, selectToday} from '../../store/selectors';
import type {DrillRequest} from './chartProps';
import {DrillSheet} from './DrillSheet';
import {ExportButton} from './ExportButton';
import {PeriodBar} from './PeriodBar';
import {ReportCards} from './ReportCards';
import {useReport} from '../../queries/insights';

interface OwnInsightsProps {
  weeks: number;
  page: number;
  onPage(page: number): void;
}

export function OwnInsights({weeks, page, onPage}: OwnInsightsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const today = useAppSelector(selectToday);
  const goalMin = useAppSelector(state => state.settings.weeklyGoalMin);
  const {byId} = useProjects();
  const [filter, setFilter] = useState<ProjectFilter>(null);
  const [drill, setDrill] = useState<DrillRequest | null>(null);
  const project = filter === NO_PROJECT || byId.has(filter) ? filter : null;
  const {live, shown} = useReport(weeks, page, project);
  const plan = useCallback(
    (when: Occasion) => {
      const state = store.getState();
      const almanac = selectAlmanac(state);
      const occasion = almanac && nextOccasion(almanac, selectNow(state), when);
      const projectId = project && project !== NO_PROJECT ? project : undefined;
      navigation.navigate('TaskEditor', {...occasion, projectId});
    },
    [store, navigation, project],
  );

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
  const {ledger, report} = shown;
  const {period} = report;
  const {firstDate} = ledger;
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
      {isBlank(report) ? (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('insights.blank.title')}
          text={t(
            project === null
              ? 'insights.blank.text'
              : 'insights.blank.filtered',
          )}>
          {project !== null && (
            <Button
              label={t('insights.blank.showAll')}
              onPress={() => setFilter(null)}
            />
          )}
        </EmptyState>
      ) : (
        <>
          <ReportCards
            report={report}
            goalMin={goalMin}
            firstDay={firstDate === today}
            onDrill={setDrill}
            onPlan={plan}
          />
          {report.previous && firstDate > periodBefore(period).from && (
            <AppText variant="small" tone="muted">
              {t('insights.shortHistory', {
                date: format.date(firstDate, 'long'),
              })}
            </AppText>
          )}
          <ExportButton ledger={ledger} period={period} />
        </>
      )}
      {drill && focused && (
        <DrillSheet
          ledger={ledger}
          drill={{period, ...drill}}
          onChange={setDrill}
        />
      )}
    </>
  );
}
