import {createSelector} from '@reduxjs/toolkit';
import {DAY_KINDS} from '../../domain/schedule/planDays';
import type {AppState} from '../index';
import {selectFormat, selectPlanContext, selectToday} from '../selectors';

export const selectPlannerId = (state: AppState) => state.account.plannerId;

/** These change no time and no title. */
const UNSEEN: string[] = ['checklistItem', 'practiceLog'];
const KINDS = DAY_KINDS.filter(kind => !UNSEEN.includes(kind));

/** A new value whenever the coming days, or their wording, may have changed. */
export const selectPlanSources = createSelector(
  [
    selectPlannerId,
    selectPlanContext,
    selectToday,
    selectFormat,
    ({writes}: AppState) => KINDS.map(kind => writes.revisions[kind]).join(),
  ],
  (...sources) => sources,
);
