import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LAST_DATE, type IsoDate} from '../../model/basics';
import type {MosqueDay} from '../../model/mosque';
import type {PlacePeriod} from '../../model/settings';

interface TimesState {
  periods: PlacePeriod[];
  /** The cached mosque days from `since` on. */
  mosqueDays: MosqueDay[];
  since: IsoDate;
}

const initialState: TimesState = {
  periods: [],
  mosqueDays: [],
  since: LAST_DATE,
};

export const timesSlice = createSlice({
  name: 'times',
  initialState,
  reducers: {
    timesLoaded: (_state, {payload}: PayloadAction<TimesState>) => payload,
  },
});

export const {timesLoaded} = timesSlice.actions;
