import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Change} from '../../model/change';
import {plannerReplaced} from '../writes/slice';

export interface Toast {
  text: string;
  isError?: boolean;
  /** What "Undo" writes. */
  undo?: Change[];
  /** A further action, and what it writes. */
  offer?: {label: string; changes: Change[]};
}

interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = {current: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, {payload}: PayloadAction<Toast>) {
      state.current = payload;
    },
    hideToast(state) {
      state.current = null;
    },
  },
  // Its actions would write to rows that are gone.
  extraReducers: on =>
    on.addCase(plannerReplaced, state => {
      state.current = null;
    }),
});

export const {showToast, hideToast} = toastSlice.actions;
