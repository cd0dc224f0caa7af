import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NoticePermission} from '../../services/reminders/notifierTypes';

interface RemindersState {
  /** Null until the system has been consulted. */
  permission: NoticePermission | null;
  /** Whether the system refused the last attempt to set the reminders. */
  failed: boolean;
}

const initialState: RemindersState = {permission: null, failed: false};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRead(state, {payload}: PayloadAction<NoticePermission>) {
      state.permission = Object.assign(state.permission ?? {}, payload);
    },
    renewalEnded(state, {payload}: PayloadAction<{failed: boolean}>) {
      state.failed = payload.failed;
    },
  },
});

export const {permissionRead, renewalEnded} = remindersSlice.actions;
