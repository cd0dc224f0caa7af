import {Button} from '../../components/basics/Button';
import {activityAsCsv} from '../../domain/insights/csv';
import type {Report} from '../../domain/insights/report';
import {useTranslation} from '../../i18n/useTranslation';
import {useProjects} from '../../queries/projects';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {saveTextFile} from '../../services/device/files';
import {reportError} from '../../services/errorLog';
import {showToast} from '../../store/toast/slice';

interface ExportButtonProps {
  report: Report;
}

export function ExportButton({report: {activity, period}}: ExportButtonProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(state => state.settings.locale);
  const {byId} = useProjects();

  function save() {
    const weekdays = Array.from({length: 7}, (_, weekday) =>
      format.weekday(weekday),
    );
    const text = activityAsCsv(activity, {
      locale,
      column: name => t(`insights.csv.${name}`),
      weekday: weekday => weekdays[weekday] ?? '',
      prayer: prayer => t(`prayer.${prayer}`),
      project: id => byId.get(id)?.name ?? '',
    });
    const name = `insights_${period.from}_${period.to}.csv`;
    saveTextFile({name, mimeType: 'text/csv', text}).catch(error => {
      reportError('insights export', error);
      dispatch(showToast({text: t('insights.exportFailed'), isError: true}));
    });
  }

  return (
    <Button
      look="plain"
      icon="tray-arrow-down"
      label={t('insights.export')}
      onPress={save}
    />
  );
}
