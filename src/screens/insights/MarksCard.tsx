import {useTranslation} from 'react-i18next';
import {ShareBar} from './charts/ShareBar';
import {sumOf} from '../../domain/insights/tally';
import {MARK_KINDS} from '../../domain/insights/windows';
import {PRAYERS} from '../../model/basics';
import {ChartCard} from './ChartCard';
import type {CardProps} from './chartProps';
import {PrayerRow} from './PrayerRow';

const TONES = {
  jamaa: 'primary',
  onTime: 'softGreen',
  late: 'warningFill',
  missed: 'muted',
  excused: 'sage',
  unset: 'border',
} as const;

export function MarksCard({report: {marks}}: Pick<CardProps, 'report'>) {
  const {t} = useTranslation();
  const nameOf = (kind: (typeof MARK_KINDS)[number]) =>
    kind === 'excused' ? t('insights.marks.excused') : t(`mark.${kind}`);
  const used = MARK_KINDS.filter(kind =>
    PRAYERS.some(prayer => marks[prayer][kind] > 0),
  );
  return (
    <ChartCard
      title={t('insights.marks.title')}
      note={t('insights.marks.note')}
      legend={used.map(kind => ({label: nameOf(kind), tone: TONES[kind]}))}>
      {PRAYERS.map(prayer => {
        const tally = marks[prayer];
        const kinds = used.filter(kind => tally[kind] > 0);
        const detail = kinds
          .map(kind => `${nameOf(kind)} ${tally[kind]}`.replace(/ /g, '\u00A0'))
          .join(' · ');
        return (
          <PrayerRow
            key={prayer}
            prayer={prayer}
            detail={detail || t('insights.marks.notYet')}>
            <ShareBar
              whole={sumOf(Object.values(tally))}
              parts={kinds.map(kind => ({
                value: tally[kind],
                tone: TONES[kind],
              }))}
            />
          </PrayerRow>
        );
      })}
    </ChartCard>
  );
}
