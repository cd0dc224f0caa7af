import {createSlice} from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {userId: null as string | null},
  reducers: {},
});
