import {useState} from 'react';
import {AppText} from '../../../components/basics/AppText';
import {
  comingClashes,
  type ComingClash,
} from '../../../domain/insights/comingDays';
import {prayersBehind} from '../../../domain/insights/lists';
import {lateOrMissed, type LivedPrayer} from '../../../domain/insights/prayers';
import {usePeriodName} from '../../../hooks/usePeriodName';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Prayer} from '../../../model/basics';
import {useComingDays} from '../../../queries/insights';
import {useFigures} from '../useFigures';
import {ClashLine} from './ClashLine';
import {LineSheet, type DetailSheetProps} from './LineSheet';
import {PrayerDayLine} from './PrayerDaysSheet';
import {TenseChoice, type Tense} from './TenseChoice';

interface ClashSheetProps extends DetailSheetProps {
  prayer: Prayer;
}

/** A prayer's late and missed days, and the coming ones with something across it. */
export function ClashSheet({report, prayer, onClose}: ClashSheetProps) {
  const {t} = useTranslation();
  const figures = useFigures();
  const periodName = usePeriodName();
  const days = useComingDays();
  const coming = days ? comingClashes(days, prayer) : [];
  const [chosen, setChosen] = useState<Tense | null>(null);
  const tense = chosen ?? (coming.length > 0 ? 'coming' : 'past');
  const summary = report.prayers[prayer];
  const past = prayersBehind(report.activity, prayer).filter(
    ({status}) => status === 'late' || status === 'missed',
  );

  return (
    <LineSheet<ComingClash | LivedPrayer>
      title={t('insights.clash.sheet', {prayer: t(`prayer.${prayer}`)})}
      subtitle={periodName(report.period)}
      summary={t('insights.clash.summary', {
        count: past.length,
        blocked: lateOrMissed(summary.blocked),
      })}
      items={tense === 'coming' ? coming : past}
      keyOf={each => tense + each.date}
      renderItem={each =>
        'status' in each ? (
          <PrayerDayLine record={each} />
        ) : (
          <ClashLine clash={each} />
        )
      }
      onClose={onClose}>
      <AppText variant="small" tone="muted">
        {figures.clash(summary)}
      </AppText>
      {coming.length > 0 && <TenseChoice value={tense} onChange={setChosen} />}
    </LineSheet>
  );
}
