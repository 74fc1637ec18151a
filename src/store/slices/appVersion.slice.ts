import { createSlice } from '@reduxjs/toolkit';

export const appVersionSlice = createSlice({
  name: 'appVersion',
  initialState: { isTooOld: false },
  reducers: { updateRequired: () => ({ isTooOld: true }) },
});

export const { updateRequired } = appVersionSlice.actions;
