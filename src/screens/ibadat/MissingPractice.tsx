import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {useTranslation} from '../../i18n/useTranslation';
import type {Live} from '../../queries/live';

interface MissingPracticeProps {
  live: Live<unknown>;
}

/** Stands in for a practice that is still loading, or has been deleted. */
export function MissingPractice({live}: MissingPracticeProps) {
  const {t} = useTranslation();
  return (
    <Screen title={t('tab.Ibadat')}>
      <Pending live={live} />
      {live.current && (
        <EmptyState icon="hands-pray" title={t('ibadat.gone')} />
      )}
    </Screen>
  );
}
