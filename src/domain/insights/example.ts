import type {IsoDate} from '../../model/basics';
import {generateSample} from '../sample/generateSample';
import {isRule} from '../series/recurrence';
import {HOUR, utcMidnight} from '../time/dates';
import type {Facts} from './facts';
import {buildLedger} from './ledger';
import {periodAt, reachOf} from './period';
import {buildReport} from './report';

/** A report on made-up weeks that end on today's evening, for the free preview. */
export function exampleReport(
  today: IsoDate,
  weeks: number,
  weekStart: number,
) {
  const now = utcMidnight(today) + 20 * HOUR;
  const period = periodAt(today, weeks, 0);
  const {rows, settings} = generateSample({now, weeks: 2 * weeks});
  const facts: Facts = {
    reach: reachOf(period),
    tasks: rows.task
      .filter(task => !isRule(task))
      .map(task => ({...task, tickedByOther: false, assignedToOther: false})),
    entries: rows.timeEntry,
    marks: rows.prayerLog,
    placePeriod: rows.placePeriod.map(row => ({...row, deleted: false})),
    firstActivity: rows.placePeriod[0]?.since ?? null,
    pastPlan: [],
    pause: [],
    mosqueDay: [],
  };
  const ledger = buildLedger(facts, now);
  return (
    ledger && {
      report: buildReport(ledger, period, weekStart),
      goalMin: settings.weeklyGoalMin,
    }
  );
}
