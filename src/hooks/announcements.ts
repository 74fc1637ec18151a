import type { ToneName } from '@theme';
import { createContext, useContext } from 'react';

export type Announce = (message: string, tone?: ToneName) => void;

export const AnnounceContext = createContext<Announce>(() => {});

/** Shows a short message above the footer. The default tone is success. */
export function useAnnounce(): Announce {
  return useContext(AnnounceContext);
}
