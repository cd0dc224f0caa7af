import {createSelector} from '@reduxjs/toolkit';
import {reportError} from '../../services/errorLog';
import {followQuietly} from '../background/followQuietly';
import {selectPlanSources} from '../background/selectPlanSources';
import type {AppState, AppStore} from '../index';
import {selectSettings} from '../selectors';
import {readPermission} from './permission';
import {renewReminders} from './renew';

const selectSources = createSelector(
  [
    selectPlanSources,
    selectSettings,
    (state: AppState) => state.reminders.permission,
  ],
  (...sources) => sources,
);

/** Keeps the reminders in step with the app. It never asks for permission. */
export function startReminders(store: AppStore) {
  // The first screen may offer reminders, so this part does not wait.
  store
    .dispatch(readPermission())
    .catch(error => reportError('notification permission', error));
  followQuietly(store, selectSources, () => store.dispatch(renewReminders()));
}
