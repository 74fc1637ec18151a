import type { Motorcycle } from '@guaya/domain';
import { hasCareAlerts, scheduleCareAlerts } from '@runtime/careAlerts';
import { useEffect, useRef } from 'react';
import { useMotorcycles } from './motorcycles';
import { useAskToNotify } from './notices';
import { useRuntime, useStoreState } from './runtime';
import { useLanguage } from './words';

/** Keeps the phone's notifications in step with the owner's motorcycles. */
export function useCareReminders(): void {
  const runtime = useRuntime();
  const askToNotify = useAskToNotify();
  const garage = useMotorcycles().data;
  const language = useLanguage();
  const areWanted = useStoreState(state => state.preferences.notifications);
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    async function reschedule(motorcycles: Motorcycle[]): Promise<void> {
      if (motorcycles.length > 0 && !(await hasCareAlerts(runtime))) {
        await askToNotify();
      }
      await scheduleCareAlerts(runtime, motorcycles);
    }

    if (garage) {
      // Runs take turns, or two could announce the same change. One that fails
      // is made good by the next.
      lastRun.current = lastRun.current
        .then(() => reschedule(garage))
        .catch(() => {});
    }
  }, [runtime, askToNotify, garage, language, areWanted]);
}
