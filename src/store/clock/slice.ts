import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '../../model/basics';
import type {DeviceInfo} from '../../services/core';

interface ClockState {
  /** The current whole minute. */
  now: Instant;
  device: DeviceInfo;
}

const initialState: ClockState = {
  now: 0,
  device: {languageTag: 'en', uses24Hours: true, timeZone: 'UTC', country: ''},
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRead(state, {payload}: PayloadAction<ClockState>) {
      state.now = payload.now;
      Object.assign(state.device, payload.device);
    },
  },
});

export const {clockRead} = clockSlice.actions;
