import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CloudState} from '../../services/sync/createCloud';
import {NO_SYNC} from '../../services/sync/syncStatus';

interface AccountState extends CloudState {
  /** Null while nobody is signed in. */
  userId: string | null;
}

const initialState: AccountState = {
  userId: null,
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
      userId: payload.account?.userId ?? null,
    }),
  },
});

export const {cloudChanged} = accountSlice.actions;
