import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services';
import {accountSlice} from './account/slice';
import {clockSlice} from './clock/slice';
import {premiumSlice} from './premium/slice';
import {remindersSlice} from './reminders/slice';
import {settingsSlice} from './settings/slice';
import {timesSlice} from './times/slice';
import {toastSlice} from './toast/slice';
import {writesSlice} from './writes/slice';

const reducer = combineSlices(
  settingsSlice,
  clockSlice,
  timesSlice,
  writesSlice,
  toastSlice,
  premiumSlice,
  accountSlice,
  remindersSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  Services,
  UnknownAction
>;
export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: Services) {
  return configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export const servicesOf = (store: AppStore): Services =>
  store.dispatch((_dispatch, _getState, services) => services);

/** Calls the listener whenever the selected value changes. */
export function watchState<T>(
  store: AppStore,
  select: (state: AppState) => T,
  listener: (value: T) => void,
) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      listener(value);
    }
  });
}
