import type {IsoDate} from '../../model/basics';
import {generateSample} from '../sample/generateSample';
import {isRule, tasksBetween} from '../series/recurrence';
import {HOUR, utcMidnight} from '../time/dates';
import {buildActivity} from './activity';
import type {Facts} from './facts';
import {periodAt, periodBefore, reachOf} from './period';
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
  const tasks = rows.task.map(task => ({...task, deleted: false}));
  const facts: Facts = {
    reach: reachOf(period),
    tasks: tasksBetween(
      {task: tasks, checklistItem: []},
      periodBefore(period).from,
      today,
    ).map(({task}) => ({
      ...task,
      deleted: false,
      tickedByOther: false,
      assignedToOther: false,
    })),
    entries: rows.timeEntry,
    events: rows.calendarEvent,
    prayerLogs: rows.prayerLog,
    rules: tasks.filter(isRule),
    placePeriod: rows.placePeriod.map(row => ({...row, deleted: false})),
    firstWork: null,
    firstPrayerLog: periodBefore(period).from,
    pastPlan: [],
    pause: [],
    mosqueDay: [],
  };
  const activity = buildActivity(facts, now);
  return (
    activity && {
      report: buildReport(activity, period, weekStart),
      goalMin: settings.weeklyGoalMin,
    }
  );
}
