import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { connectionChanged: (state, { payload: online }) => ({ online }) },
});

export const { connectionChanged } = connectionSlice.actions;
