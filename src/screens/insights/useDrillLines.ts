import {useTranslation} from 'react-i18next';
import {
  linesBehind,
  planBehind,
  timedBehind,
} from '../../domain/insights/drillDown';
import type {TaskFact} from '../../domain/insights/facts';
import type {Ledger, Piece} from '../../domain/insights/ledger';
import {doneByDayEnd, tallyPlan} from '../../domain/insights/plan';
import {sumOf} from '../../domain/insights/tally';
import {useDayName} from '../../hooks/useDayName';
import {useFormat} from '../../queries/useStore';
import type {Drill} from './chartProps';
import {useFigures} from './useFigures';

interface DrillLine {
  task: TaskFact;
  detail: string;
  /** The line's part of the total. */
  figure?: string;
}

function linesOf(ledger: Ledger, drill: Drill) {
  const {view} = drill;
  switch (view) {
    case 'plan':
      return {view, items: planBehind(ledger, drill)};
    case 'timed':
      return {view, items: timedBehind(ledger, drill.period)};
    default:
      return {view, items: linesBehind(ledger, view, drill)};
  }
}

/** A drill's total in words, and its first `limit` lines. */
export function useDrillLines(
  ledger: Ledger,
  drill: Drill,
  limit: number,
): {total: string; count: number; lines: DrillLine[]} {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = useFigures();
  const dayName = useDayName();
  const found = linesOf(ledger, drill);
  const count = found.items.length;

  if (found.view === 'plan') {
    const tally = tallyPlan(found.items);
    return {
      count,
      total: t('insights.drill.planTotal', {
        tasks: figures.exact('done', count),
        duration: format.duration(tally.minutes),
        onDay: doneByDayEnd(tally),
        inWindow: tally.inWindow,
      }),
      lines: found.items
        .slice(0, limit)
        .map(({task, date, prayer, outcome, minutes: planned}) => ({
          task,
          detail: [
            dayName(date),
            t(`prayer.${prayer}`),
            t(`insights.outcome.${outcome}`),
          ].join(' · '),
          figure: format.duration(planned),
        })),
    };
  }

  if (found.view === 'timed') {
    return {
      count,
      total: `${figures.exact('done', count)} · ${format.duration(sumOf(found.items.map(each => each.minutes)))}`,
      lines: found.items
        .slice(0, limit)
        .map(({tick: {task, slot}, minutes}) => ({
          task,
          detail: `${dayName(slot.date)} · ${t('insights.drill.planned', {duration: format.duration(task.durationMin)})}`,
          figure: format.duration(minutes),
        })),
    };
  }

  const when = ({slot, entry, start}: Piece) => {
    const time = (instant: number) => format.time(instant, slot.timeZone);
    return entry
      ? t('insights.between', {
          from: time(entry.start),
          to: entry.end === null ? t('time.running') : time(entry.end),
        })
      : `${time(start)} · ${t(`prayer.${slot.prayer}`)}`;
  };
  return {
    count,
    total: figures.exact(
      found.view,
      sumOf(found.items.map(piece => piece.amount)),
    ),
    lines: found.items.slice(0, limit).map(piece => ({
      task: piece.task,
      detail: `${dayName(piece.slot.date)} · ${when(piece)}`,
      figure: piece.entry ? format.duration(piece.amount) : undefined,
    })),
  };
}
