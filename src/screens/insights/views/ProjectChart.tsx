import {useContext, useState} from 'react';
import {Button} from '../../../components/basics/Button';
import {NO_PROJECT, byProject} from '../../../domain/insights/tally';
import {useTranslation} from '../../../i18n/useTranslation';
import {useProjects} from '../../../queries/projects';
import {usePalette} from '../../../theme';
import {ChartCard} from '../charts/ChartCard';
import {ShareRow} from '../charts/ShareRow';
import type {ChartProps} from '../detail';
import {IsExample} from '../example';
import {useFigures} from '../useFigures';

const PAGE = 8;

export function ProjectChart({report, metric, onOpen}: ChartProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const figures = useFigures();
  const example = useContext(IsExample);
  const {byId} = useProjects();
  const [limit, setLimit] = useState(PAGE);
  const rows = byProject(report.activity[metric]);
  if (example || rows.every(row => row.project === NO_PROJECT)) {
    return null;
  }
  return (
    <ChartCard title={t('insights.byProject')}>
      {rows.slice(0, limit).map(({project, amount}) => (
        <ShareRow
          key={project}
          name={byId.get(project)?.name ?? t('common.noProject')}
          figure={figures.exact(metric, amount)}
          bars={[
            [
              {
                value: amount,
                color: byId.get(project)?.color ?? palette.outline,
              },
            ],
          ]}
          whole={report[metric].total}
          onPress={() => onOpen({kind: 'work', metric, project})}
        />
      ))}
      {rows.length > limit && (
        <Button
          look="plain"
          label={t('insights.moreProjects')}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </ChartCard>
  );
}
