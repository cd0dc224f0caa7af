import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import type {Change} from '../../model/change';
import type {Kind} from '../../model/entities';

const JOURNAL_LENGTH = 20;

interface WritesState {
  /** How many actions have begun to write. */
  count: number;
  /** The latest actions, which screens lay over rows that they read earlier. */
  journal: {number: number; changes: Change[]}[];
  /** Rises whenever rows of the kind are stored. */
  revisions: Partial<Record<Kind, number>>;
  /** How often the whole planner was replaced, as by an import. */
  replacements: number;
}

const initialState: WritesState = {
  count: 0,
  journal: [],
  revisions: {},
  replacements: 0,
};

export const writesSlice = createSlice({
  name: 'writes',
  initialState,
  reducers: {
    writeBegan(state, {payload}: PayloadAction<Change[]>) {
      state.journal.push(freeze({number: ++state.count, changes: payload}));
      state.journal.splice(0, state.journal.length - JOURNAL_LENGTH);
    },
    /** Writes run one at a time, so the failed one is the last. */
    writeFailed(state) {
      state.journal.pop();
    },
    plannerReplaced(state) {
      state.replacements++;
      state.journal = [];
    },
    rowsStored(state, {payload}: PayloadAction<Kind[]>) {
      for (const kind of payload) {
        state.revisions[kind] = (state.revisions[kind] ?? 0) + 1;
      }
    },
  },
});

export const {writeBegan, writeFailed, plannerReplaced, rowsStored} =
  writesSlice.actions;
