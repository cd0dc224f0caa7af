import {Banner} from '../../components/basics/Banner';
import {exampleReport} from '../../domain/insights/example';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppSelector} from '../../queries/useStore';
import {selectToday} from '../../store/selectors';
import {IsExample} from './example';
import {ReportViews} from './ReportViews';

interface ExampleInsightsProps {
  weeks: number;
  onUnlock(): void;
}

/** What free users see: made-up figures, each of which leads to the paywall. */
export function ExampleInsights({weeks, onUnlock}: ExampleInsightsProps) {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(state => state.settings.weekStart);
  const example = exampleReport(today, weeks, weekStart);
  return (
    <IsExample.Provider value={true}>
      <Banner text={t('insights.example.text')} />
      {example && <ReportViews {...example} onOpen={onUnlock} />}
    </IsExample.Provider>
  );
}
