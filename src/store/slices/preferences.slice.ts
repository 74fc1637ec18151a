import type { Language } from '@i18n/languages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  /** Null follows the phone. */
  language: Language | null;
  notifications: boolean;
}

const initialState: Preferences = { language: null, notifications: true };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
