import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CloudState} from '../../services/sync/createCloud';
import {NO_SYNC} from '../../services/sync/syncStatus';

interface AccountState extends CloudState {
  /** Whose planner is open, signed in or not. Null if it is nobody's yet. */
  userId: string | null;
  /** Names the open planner. Null only until it has been read. */
  plannerId: string | null;
}

const initialState: AccountState = {
  userId: null,
  plannerId: null,
  planner: null,
  aside: [],
  account: null,
  expired: null,
  ownServer: null,
  address: '',
  sync: NO_SYNC,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    cloudChanged: (_state, {payload}: PayloadAction<CloudState>) => ({
      ...payload,
      userId: payload.planner?.owner?.userId ?? null,
      plannerId: payload.planner?.id ?? null,
    }),
  },
});

export const {cloudChanged} = accountSlice.actions;
