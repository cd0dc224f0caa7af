import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Access} from '../domain/access';
import {
  almanacThrough,
  basisOf,
  erasOf,
  periodsUntil,
  sameBasis,
} from '../domain/prayer/history';
import {createAlmanac, dayAt} from '../domain/prayer/prayerDay';
import type {PlanContext} from '../domain/schedule/planDays';
import {dateAt} from '../domain/time/zones';
import {createFormat} from '../i18n/format';
import type {Instant, IsoDate} from '../model/basics';
import type {AppState} from './index';

export const selectSettings = (state: AppState) => state.settings;
export const selectNow = (state: AppState) => state.clock.now;
export const selectUserId = (state: AppState) => state.account.userId;

/** The place's zone, or the device's while there is no place. */
export const selectTimeZone = (state: AppState) =>
  state.settings.place?.timeZone ?? state.clock.device.timeZone;

/** The place history, less what a clock that ran ahead has added to it. */
const selectPeriods = createSelector(
  [(state: AppState) => state.times.periods, selectNow],
  periodsUntil,
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectBasis = createSelector([selectSettings], basisOf, {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: sameBasis},
});

/** Prayer times for any date, or null while there is no place. */
export const selectAlmanac = createSelector(
  [selectBasis, selectPeriods, (state: AppState) => state.times.mosqueDays],
  (basis, periods, mosqueDays) =>
    basis &&
    almanacThrough(
      erasOf(periods, mosqueDays),
      createAlmanac(basis, mosqueDays),
    ),
);

/** The running Fajr-to-Fajr day; the calendar date while there is no place. */
export const selectToday = createSelector(
  [selectAlmanac, selectNow, selectTimeZone],
  (almanac, now, timeZone): IsoDate =>
    almanac ? dayAt(almanac, now).date : dateAt(now, timeZone),
);

export const selectPlanContext = createSelector(
  [selectAlmanac, selectUserId],
  (almanac, userId): PlanContext | null => almanac && {almanac, userId},
);

export const selectAccess = createSelector(
  [(state: AppState) => state.premium.active, selectUserId],
  (premium, userId): Access => ({premium, userId}),
);

export const selectFormat = createSelector(
  [
    (state: AppState) => state.settings.locale,
    (state: AppState) => state.clock.device,
    selectTimeZone,
  ],
  createFormat,
);

/** Gives the zone that the user lived in at an instant. */
export const selectZoneAt = createSelector(
  [selectPeriods, selectTimeZone],
  (periods, current) => {
    const eras = erasOf(periods, []);
    return (instant: Instant) =>
      eras.slice(0, -1).find(era => instant < era.to)?.timeZone ?? current;
  },
);
