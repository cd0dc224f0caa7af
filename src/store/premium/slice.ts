import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface PremiumState {
  active: boolean;
  /** The call to the store that is under way. */
  busy: 'purchase' | 'restore' | null;
}

const initialState: PremiumState = {active: false, busy: null};

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    premiumChanged: (
      state,
      {payload}: PayloadAction<Partial<PremiumState>>,
    ) => ({...state, ...payload}),
  },
});

export const {premiumChanged} = premiumSlice.actions;
