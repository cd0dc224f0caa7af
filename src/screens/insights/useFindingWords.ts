import type {Finding} from '../../domain/insights/findings/findings';
import type {Report} from '../../domain/insights/report';
import {useTranslation} from '../../i18n/useTranslation';
import {useFormat} from '../../queries/useStore';
import type {Detail} from './detail';
import {useFigures} from './useFigures';

interface FindingWords {
  /** One sentence. */
  text: string;
  /** The part of it that is bold. */
  point: string;
  action: string;
  detail: Detail;
}

/** What a finding says, and the list that it opens. */
export function useFindingWords({prayers}: Report) {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();

  return (finding: Finding): FindingWords => {
    const share = {part: finding.count, total: finding.total};
    switch (finding.kind) {
      case 'clash': {
        const {late, missed} = prayers[finding.prayer].all;
        const how = late === 0 ? 'missed' : missed === 0 ? 'late' : 'both';
        const point = t(
          share.part === share.total
            ? 'insights.finding.clashAlways'
            : 'insights.finding.clashPoint',
          share,
        );
        const prayer = t(`prayer.${finding.prayer}`);
        return {
          text: t(`insights.finding.clash.${how}`, {...share, prayer, point}),
          point,
          action: t('insights.finding.seeDays'),
          detail: finding,
        };
      }
      case 'batch': {
        const point = t('insights.finding.tasks', share);
        return {
          text: t('insights.finding.batch', {point}),
          point,
          action: t('insights.finding.recount'),
          detail: finding,
        };
      }
      case 'slip': {
        const point = t(`prayer.${finding.prayer}`);
        return {
          text: t('insights.finding.slip', {...share, point}),
          point,
          action: t('insights.finding.moveComing'),
          detail: finding,
        };
      }
      case 'longSeries': {
        const point = format.duration(finding.usualMin);
        const planned = format.duration(finding.plannedMin);
        const {title, seriesId} = finding;
        return {
          text: t('insights.finding.longSeries', {title, point, planned}),
          point,
          action: t('insights.timed.lengthen', {duration: point}),
          detail: {kind: 'timed', seriesId},
        };
      }
      case 'prayers': {
        const {pace, prayers: leaders} = finding;
        const point = figures.prayerNames(leaders);
        const form = pace ? (pace.leads ? 'leads' : 'keepsUp') : 'plain';
        const fastest = pace && t(`prayer.${pace.prayer}`);
        const [prayer] = pace?.leads ? [pace.prayer] : leaders;
        return {
          text: t(`insights.finding.prayers.${form}`, {
            ...share,
            point,
            fastest,
          }),
          point,
          action: t('insights.finding.seeTasks'),
          detail: {
            kind: 'work',
            metric: 'done',
            prayers: leaders,
            occasion: prayer && {prayer},
          },
        };
      }
      case 'weekdays': {
        const {weekdays} = finding;
        const [weekday, another] = weekdays;
        const point = figures.weekdayNames(weekdays);
        const single = weekday !== undefined && another === undefined;
        return {
          text: t('insights.finding.weekdays', {
            ...share,
            point,
            count: weekdays.length,
          }),
          point,
          action: t('insights.finding.seeTasks'),
          detail: {
            kind: 'work',
            metric: 'done',
            weekdays,
            occasion: single ? {weekday} : undefined,
          },
        };
      }
      case 'overrun': {
        const point = t('insights.finding.timedTasks', share);
        return {
          text: t('insights.finding.overrun', {point}),
          point,
          action: t('insights.finding.seeTimed'),
          detail: {kind: 'timed'},
        };
      }
    }
  };
}
