import {useContext, useDeferredValue} from 'react';
import {Banner} from '../../../components/basics/Banner';
import {comingClashes} from '../../../domain/insights/comingDays';
import {lateOrMissed, markedOf} from '../../../domain/insights/prayers';
import {sumOf} from '../../../domain/insights/tally';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS} from '../../../model/basics';
import {useComingDays} from '../../../queries/insights';
import {usePalette} from '../../../theme';
import {ChartCard} from '../charts/ChartCard';
import {ShareRow} from '../charts/ShareRow';
import type {CardProps} from '../detail';
import {IsExample} from '../example';
import {ClashLine} from '../sheets/ClashLine';
import {useFigures} from '../useFigures';
import {StatusGrid} from './StatusGrid';
import {STATUSES, STATUS_LOOKS} from './statusLook';

function StatusCard({report: {prayers}, onOpen}: CardProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const figures = useFigures();
  const someUnset = PRAYERS.some(prayer => prayers[prayer].all.unset > 0);
  return (
    <ChartCard
      title={t('insights.prayers.title')}
      note={
        someUnset ? t('insights.prayers.note', {unset: t('mark.unset')}) : null
      }>
      {PRAYERS.map(prayer => {
        const {all} = prayers[prayer];
        return (
          <ShareRow
            key={prayer}
            name={t(`prayer.${prayer}`)}
            detail={figures.statuses(all)}
            whole={sumOf(Object.values(all))}
            bars={[
              STATUSES.filter(status => status !== 'unset').map(status => ({
                value: all[status],
                color: palette[STATUS_LOOKS[status].tone],
              })),
            ]}
            onPress={() => onOpen({kind: 'prayerDays', prayer})}
          />
        );
      })}
    </ChartCard>
  );
}

function ClashCard({report: {prayers}, onOpen}: CardProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const figures = useFigures();
  const crossed = PRAYERS.filter(
    prayer => markedOf(prayers[prayer].blocked) > 0,
  );
  return (
    crossed.length > 0 && (
      <ChartCard
        title={t('insights.clash.title')}
        legend={[
          {label: t('insights.clash.blocked'), tone: 'warningFill'},
          {label: t('insights.clash.clear'), tone: 'outline'},
        ]}>
        {crossed.map(prayer => {
          const {blocked, clear} = prayers[prayer];
          const share = (tally: typeof clear) =>
            lateOrMissed(tally) / Math.max(1, markedOf(tally));
          return (
            <ShareRow
              key={prayer}
              name={t(`prayer.${prayer}`)}
              detail={figures.clash(prayers[prayer])}
              whole={1}
              bars={[
                [{value: share(blocked), color: palette.warningFill}],
                [{value: share(clear), color: palette.outline}],
              ]}
              onPress={() => onOpen({kind: 'clash', prayer})}
            />
          );
        })}
      </ChartCard>
    )
  );
}

function ComingCard() {
  const {t} = useTranslation();
  const days = useComingDays();
  const clashes = days ? comingClashes(days) : [];
  return (
    clashes.length > 0 && (
      <ChartCard title={t('insights.clash.coming')}>
        {clashes.map(clash => (
          <ClashLine key={clash.date + clash.prayer} clash={clash} />
        ))}
      </ChartCard>
    )
  );
}

export function PrayersView({report, onOpen}: CardProps) {
  const {t} = useTranslation();
  const example = useContext(IsExample);
  // The cards that begin below the screen's edge are drawn after those in sight.
  const later = useDeferredValue<typeof report | null>(report, null);
  const marked = PRAYERS.some(
    prayer => markedOf(report.prayers[prayer].all) > 0,
  );
  return (
    <>
      {marked ? (
        <StatusCard report={report} onOpen={onOpen} />
      ) : (
        <Banner text={t('insights.nothing.prayers')} />
      )}
      {marked && later && (
        <>
          <StatusGrid report={later} onOpen={onOpen} />
          <ClashCard report={later} onOpen={onOpen} />
        </>
      )}
      {later && !example && <ComingCard />}
    </>
  );
}
