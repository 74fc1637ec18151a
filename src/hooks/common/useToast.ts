import type { ToneName } from '@theme';
import { createContext, useContext } from 'react';

export type ShowToast = (message: string, tone?: ToneName) => void;

export const ToastContext = createContext<ShowToast>(() => {});

/** Shows a short message above the footer. The default tone is success. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
