import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { accountSlice } from './slices/account.slice';
import { appVersionSlice } from './slices/appVersion.slice';
import { outboxSlice } from './slices/outbox.slice';
import { preferencesSlice } from './slices/preferences.slice';

const reducer = combineSlices(
  accountSlice,
  appVersionSlice,
  outboxSlice,
  preferencesSlice,
);

export type StoreState = ReturnType<typeof reducer>;
export type AppStore = Store<StoreState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer });
}
