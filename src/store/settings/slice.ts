import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {defaultSettings, type Settings} from '../../model/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings('en'),
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;
