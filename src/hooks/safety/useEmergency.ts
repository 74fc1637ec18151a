import type { LocationFix } from '@device/types';
import { useDevice } from '@hooks/common/useRuntime';
import { useContact } from '@hooks/device/useContact';
import { useCallback, useEffect, useState } from 'react';

const EMERGENCY_LINE = '123';

export function useCallEmergencyLine(): () => Promise<boolean> {
  const { dial } = useContact();
  return () => dial(EMERGENCY_LINE);
}

type FixStatus = 'searching' | 'settled' | 'denied' | 'blocked';

interface BestFix {
  fix: LocationFix | null;
  status: FixStatus;
  lookAgain(): Promise<void>;
}

/** The last known position at once, then a fresh one if GPS gives it. */
export function useBestFix(): BestFix {
  const { locator } = useDevice();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [status, setStatus] = useState<FixStatus>('searching');

  const lookAgain = useCallback(async () => {
    setStatus('searching');
    const permission = await locator.requestPermission();
    if (permission !== 'granted') {
      setFix(null);
      setStatus(permission);
      return;
    }
    const lastKnown = await locator.lastKnown();
    setFix(older => lastKnown ?? older);
    const fresh = await locator.current();
    setFix(older => fresh ?? older);
    setStatus('settled');
  }, [locator]);

  useEffect(() => {
    lookAgain();
  }, [lookAgain]);

  return { fix, status, lookAgain };
}
