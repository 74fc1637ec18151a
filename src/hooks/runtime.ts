import type { Device } from '@device/types';
import type { Runtime } from '@runtime/Runtime';
import type { StoreState } from '@store/index';
import { onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
} from 'react';
import { useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs <App> above it.');
  }
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

export const useStoreState = useSelector.withTypes<StoreState>();

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** The id of the record that a form is about to create, steady across tries. */
export function useNewId(): string {
  return useState(() => uuid())[0];
}
