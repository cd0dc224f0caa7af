import {livedTimeOf} from '../../domain/schedule/livedTime';
import {layoutInputs} from '../../domain/schedule/planDays';
import {isRule} from '../../domain/series/recurrence';
import {addDays, dateRange} from '../../domain/time/dates';
import type {IsoDate} from '../../model/basics';
import {create, type Change} from '../../model/change';
import type {Reader} from '../../services/db/engine/reader';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import type {AppState} from '../index';
import {selectNow, selectPlanContext, selectToday} from '../selectors';

/** How far back a change that reaches every day is kept from the past. */
const DAYS_BACK = 31;

const isOfTask = (change: Change): change is Change<'task'> =>
  change.kind === 'task';

/** The days whose finished or begun tasks the changes could disturb. */
async function datesReached(
  read: Reader,
  changes: readonly Change[],
  today: IsoDate,
) {
  const earliest = addDays(today, -DAYS_BACK);
  const since = (date: IsoDate) =>
    dateRange(date > earliest ? date : earliest, today);
  const ofTasks = changes.filter(isOfTask);
  const stored = await read.selectIn(
    'task',
    'id',
    ofTasks.map(each => each.id),
  );
  const byId = new Map(stored.map(task => [task.id, task]));

  const dates = ofTasks.flatMap(({id, set, base}) => {
    const task = byId.get(id) ?? base;
    if (!task || isRule(task)) {
      return task ? since(set.untilDate ?? task.date) : [];
    }
    // A night belongs to two dates, so a task can stand in or reach its neighbours.
    return [task.date, set.date ?? task.date].flatMap(date =>
      dateRange(addDays(date, -1), addDays(date, 1)),
    );
  });
  // A practice keeps its past times itself, but an event may be of any day.
  const has = (kind: Change['kind']) =>
    changes.some(each => each.kind === kind);
  const others = has('calendarEvent')
    ? since(earliest)
    : has('practice')
      ? since(addDays(today, -1))
      : [];
  return [...new Set([...dates, ...others])].sort();
}

/** Ordered dates, as runs of consecutive ones. */
function runsOf(dates: readonly IsoDate[]) {
  const runs: {from: IsoDate; to: IsoDate}[] = [];
  for (const date of dates) {
    const last = runs.at(-1);
    if (last && addDays(last.to, 1) === date) {
      last.to = date;
    } else {
      runs.push({from: date, to: date});
    }
  }
  return runs;
}

async function holdDays(
  read: Reader,
  state: AppState,
  dates: readonly IsoDate[],
  finishing?: ReadonlySet<string>,
): Promise<Change[]> {
  const context = selectPlanContext(state);
  if (!context) {
    return [];
  }
  const perRun = runsOf(dates).map(async ({from, to}) => {
    const rows = await loadDayRows(read, from, to);
    return layoutInputs(rows, from, to, context).flatMap(input => {
      const {date} = input.day;
      const {heldTimes, until} = livedTimeOf(
        input,
        selectNow(state),
        finishing,
      );
      const advanced = until !== null && until !== input.livedUntil.get(date);
      return [
        ...heldTimes.map(held => create('heldTime', held)),
        ...(advanced ? [create('livedDay', {id: date, date, until})] : []),
      ];
    });
  });
  return (await Promise.all(perRun)).flat();
}

/**
 * What keeps a change of the prayer times from disturbing what has happened.
 * It covers yesterday too, which a journey west can bring back.
 */
export function holdToday(read: Reader, state: AppState) {
  const today = selectToday(state);
  return holdDays(read, state, [addDays(today, -1), today]);
}

/** A journey east can arrive in the middle of tomorrow, whose morning is over. */
export function daysSkipped(before: AppState, after: AppState): Change[] {
  const until = selectNow(after);
  return dateRange(addDays(selectToday(before), 1), selectToday(after)).map(
    date => create('livedDay', {id: date, date, until}),
  );
}

/**
 * Adds to changes of tasks, practices or calendar events what keeps begun and
 * finished tasks at their times, and the others from moving before now.
 */
export async function holdLivedTime(
  read: Reader,
  state: AppState,
  changes: readonly Change[],
): Promise<Change[]> {
  const dates = await datesReached(read, changes, selectToday(state));
  const ticks = changes
    .filter(isOfTask)
    .filter(({set}) => set.status === 'done');
  const held = await holdDays(
    read,
    state,
    dates,
    new Set(ticks.map(tick => tick.id)),
  );
  return [...held, ...changes];
}
