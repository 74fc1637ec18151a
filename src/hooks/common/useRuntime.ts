import type { Device } from '@device/types';
import type { Runtime } from '@runtime/Runtime';
import type { StoreState } from '@store/index';
import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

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
