import {windowAt} from '../../domain/prayer/prayerDay';
import {heldTimeFor} from '../../domain/schedule/heldTimes';
import {layoutInput} from '../../domain/schedule/planDays';
import {
  fitIntoDay,
  intoWindow,
  recursNextDay,
  type Fitting,
} from '../../domain/schedule/replan';
import {addDays, dateRange} from '../../domain/time/dates';
import {i18n} from '../../i18n';
import {PRAYERS, type IsoDate} from '../../model/basics';
import {create} from '../../model/change';
import type {Reader} from '../../services/db/engine/reader';
import {loadDayRows} from '../../services/db/queries/dayQueries';
import type {AppState} from '../index';
import {selectFormat, selectUserId} from '../selectors';
import {editContext} from './edit';
import {moveOf, toTomorrow, writeMoves} from './move';

const DAYS_SEARCHED = 7;

/** Gives the layout's input for each of these days. */
export async function loadInputs(
  read: Reader,
  state: AppState,
  from: IsoDate,
  to = from,
) {
  const rows = await loadDayRows(read, from, to);
  const context = {
    almanac: editContext(state).almanac,
    userId: selectUserId(state),
  };
  return (date: IsoDate) => layoutInput(rows, date, context);
}

const plannedWords = (
  state: AppState,
  {task, start}: NonNullable<Fitting['fitted']>,
) =>
  i18n.t('replan.plannedFor', {
    title: task.title,
    time: selectFormat(state).time(start),
  });

/** Fits tasks into the rest of today. What has no room goes to tomorrow. */
export const replan = (ids: readonly string[]) =>
  writeMoves(ids, async (views, state, read) => {
    const {today, now} = editContext(state);
    const input = (await loadInputs(read, state, today))(today);
    const fittings = fitIntoDay(input, now, views);
    const moves = fittings.flatMap(({view, fitted}) => {
      if (fitted) {
        return [{view, after: fitted.task}];
      }
      return recursNextDay(input, view.task)
        ? []
        : [moveOf(view, toTomorrow(state), state)];
    });
    const only = fittings.length === 1 ? fittings[0]?.fitted : null;
    return {moves, text: only ? plannedWords(state, only) : undefined};
  });

/** Fits one task into the rest of today, or says that there is no room. */
export const replanForToday = (id: string) =>
  writeMoves([id], async (views, state, read) => {
    const {today, now} = editContext(state);
    const [fitting] = fitIntoDay(
      (await loadInputs(read, state, today))(today),
      now,
      views,
    );
    if (!fitting?.fitted) {
      return {moves: [], text: fitting && i18n.t('replan.noRoomToday')};
    }
    const {view, fitted} = fitting;
    return {
      moves: [{view, after: fitted.task}],
      text: plannedWords(state, fitted),
    };
  });

/** Starts a task this minute. Those that have not begun make way. */
export const doNow = (id: string) =>
  writeMoves([id], ([view], state) => {
    if (!view) {
      return {moves: []};
    }
    const {almanac, now} = editContext(state);
    const after = intoWindow(view.task, windowAt(almanac, now), now);
    return {
      moves: [{view, after}],
      text: i18n.t('replan.started', {title: after.title}),
      also: [create('heldTime', heldTimeFor(after, now, true))],
    };
  });

/** Moves a task to the first window after its own that has room for it. */
export const moveToNextRoom = (id: string) =>
  writeMoves([id], async ([view], state, read) => {
    if (!view) {
      return {moves: []};
    }
    const {today, now} = editContext(state);
    const {date: ownDate, anchorPrayer} = view.task;
    const from = ownDate > today ? ownDate : today;
    const to = addDays(from, DAYS_SEARCHED);
    const inputOn = await loadInputs(read, state, from, to);
    for (const date of dateRange(from, to)) {
      const prayers = PRAYERS.slice(
        date === ownDate ? PRAYERS.indexOf(anchorPrayer) + 1 : 0,
      );
      const [fitting] = fitIntoDay(inputOn(date), now, [view], prayers);
      if (fitting?.fitted) {
        const {fitted} = fitting;
        return {
          moves: [{view, after: fitted.task}],
          text: date === today ? plannedWords(state, fitted) : undefined,
        };
      }
    }
    return {moves: [], text: i18n.t('replan.noRoomThisWeek')};
  });
