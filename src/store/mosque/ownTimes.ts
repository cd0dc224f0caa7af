import {createSelector} from '@reduxjs/toolkit';
import {
  asTimetableDay,
  callsUnder,
  mosqueDayId,
  ownTimesAt,
} from '../../domain/prayer/dayCalls';
import {basisOf} from '../../domain/prayer/history';
import {addDays, dateRange, datesOfMonth} from '../../domain/time/dates';
import type {Draft} from '../../domain/timetable/cells';
import {datesOf} from '../../domain/timetable/ownSheet';
import {draftOf} from '../../domain/timetable/readDraft';
import {perPrayer, type IsoDate} from '../../model/basics';
import {create, remove} from '../../model/change';
import type {MosqueDay, SheetDay} from '../../model/mosque';
import {NO_RULES, type OwnRules, type OwnTimes} from '../../model/ownTimes';
import type {TimesBasis} from '../../model/settings';
import {reportError} from '../../services/errorLog';
import {holdToday} from '../day/holdLivedTime';
import type {AppState, AppThunk} from '../index';
import {selectSettings, selectToday} from '../selectors';
import {updateSettings} from '../settings/settings';

/** A rule is tried against this many days, to warn of the seasons. */
const DAYS_AHEAD = 120;

const selectMosqueDays = (state: AppState) => state.times.mosqueDays;

/** The user's own times, if they hold at the present place. */
export const selectOwnTimes = ({settings}: AppState) =>
  ownTimesAt(settings.place, settings.ownTimes);

function adhansUnder(basis: TimesBasis, mosqueDays: MosqueDay[]) {
  const callsOn = callsUnder(basis, mosqueDays);
  return (date: IsoDate) => {
    const day = asTimetableDay(date, callsOn(date), basis.place.timeZone);
    return {date, ...perPrayer(prayer => ({adhan: day[prayer].adhan}))};
  };
}

/** Gives a day's adhans as they are without the user's own times. */
export const selectStandIn = createSelector(
  [selectSettings, selectMosqueDays],
  (settings, mosqueDays) => {
    const basis = basisOf({...settings, ownTimes: null});
    const dayOn = basis && adhansUnder(basis, mosqueDays);
    return (date: IsoDate) => (dayOn && draftOf([dayOn(date)])[date]) ?? {};
  },
);

/** The adhans of the coming months, from today on. */
export const selectAdhansAhead = createSelector(
  [selectSettings, selectMosqueDays, selectToday],
  (settings, mosqueDays, today) => {
    const basis = basisOf(settings);
    const dates = dateRange(today, addDays(today, DAYS_AHEAD));
    return basis ? dates.map(adhansUnder(basis, mosqueDays)) : [];
  },
);

/** The own times in full, for a month and every coming day of the sheet. */
export const ownDraft =
  (month: string): AppThunk<Draft> =>
  (_dispatch, getState) => {
    const state = getState();
    const basis = basisOf({...state.settings, mosque: null});
    const own = state.settings.ownTimes;
    if (!basis || !own) {
      return {};
    }
    const days = selectMosqueDays(state);
    const callsOn = callsUnder({...basis, place: own.place}, days);
    const coming = datesOf(days, own.id).filter(
      date => date >= selectToday(state),
    );
    return draftOf(
      [...datesOfMonth(month), ...coming].map(date =>
        asTimetableDay(date, callsOn(date), own.place.timeZone),
      ),
    );
  };

/** Begins own times at the present place if there are none. Null on failure. */
export const saveOwnTimes =
  (rules?: OwnRules): AppThunk<Promise<OwnTimes | null>> =>
  async (dispatch, getState, {newId}) => {
    const {place, ownTimes: before} = getState().settings;
    const ownTimes = place && {
      id: newId(),
      place,
      ...before,
      rules: rules ?? before?.rules ?? NO_RULES,
    };
    return ownTimes && (await dispatch(updateSettings({ownTimes})))
      ? ownTimes
      : null;
  };

/** Days before today are left alone, as they have been lived. */
export const storeOwnDays =
  (
    {id, place}: OwnTimes,
    days: SheetDay[],
    withdrawn: IsoDate[],
  ): AppThunk<Promise<void>> =>
  (_dispatch, getState, {repository, now}) =>
    repository.run(async ({read, commit}) => {
      const today = selectToday(getState());
      await commit([
        ...(await holdToday(read, getState())),
        ...days
          .filter(day => day.date >= today)
          .map(times =>
            create('mosqueDay', {
              id: mosqueDayId(id, times.date),
              mosqueId: id,
              date: times.date,
              timeZone: place.timeZone,
              times,
              publishedAt: now(),
            }),
          ),
        ...withdrawn
          .filter(date => date >= today)
          .map(date => remove('mosqueDay', mosqueDayId(id, date))),
      ]);
    });

export const removeOwnTimes =
  (own: OwnTimes): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const dates = datesOf(selectMosqueDays(getState()), own.id);
    if (await dispatch(updateSettings({ownTimes: null}))) {
      // No day reads these rows any more, so a failure here loses nothing.
      await dispatch(storeOwnDays(own, [], dates)).catch(error =>
        reportError('own times', error),
      );
    }
  };
