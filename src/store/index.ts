import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { accountSlice } from './account.slice';
import { appVersionSlice } from './appVersion.slice';
import { outboxSlice } from './outbox.slice';
import { preferencesSlice } from './preferences.slice';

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
