import type {Instant} from '../../model/basics';
import {oncePerDate} from '../prayer/prayerDay';
import {itemsOf} from '../schedule/layOutDay';
import {planDay, type DayRows, type PlanContext} from '../schedule/planDays';
import type {Commitment} from './plan';

/** When finished tasks were to end, by id, for those that were ticked after it. */
export function plannedEnds(
  commitments: readonly Commitment[],
  rows: DayRows,
  context: PlanContext,
): Map<string, Instant> {
  const itemsOn = oncePerDate(date => itemsOf(planDay(rows, date, context)));
  const ends = new Map<string, Instant>();
  for (const {task, date} of commitments) {
    const end = itemsOn(date).find(item => item.id === task.id)?.end;
    if (end !== undefined && end < (task.completedAt ?? 0)) {
      ends.set(task.id, end);
    }
  }
  return ends;
}
