import {createSelector} from '@reduxjs/toolkit';
import type {Viewer} from '../../services/db/queries/timeQueries';
import type {AppState} from '../index';
import {selectUserId} from '../selectors';

export const selectViewer = createSelector(
  [selectUserId, (state: AppState) => state.settings.hijriShift],
  (userId, hijriShift): Viewer => ({userId, hijriShift}),
);
