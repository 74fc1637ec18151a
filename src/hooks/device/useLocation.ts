import type { Coordinates } from '@guaya/domain';
import { useDevice } from '@hooks/common/useRuntime';
import { useState } from 'react';

export type LocationProblem = 'denied' | 'blocked' | 'noFix';

interface LocationState {
  /** Why the last try found nothing. */
  problem: LocationProblem | null;
  /** `onLastKnown` gets the system's last position while GPS is still at work. */
  locate(
    onLastKnown?: (position: Coordinates) => void,
  ): Promise<Coordinates | null>;
}

export function useLocation(): LocationState {
  const { locator, links } = useDevice();
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  const locate: LocationState['locate'] = async onLastKnown => {
    const permission = await locator.requestPermission();
    if (permission !== 'granted') {
      // They were told that it is blocked and asked again: only Settings can help.
      if (permission === 'blocked' && problem === 'blocked') {
        await links.openAppSettings();
      }
      setProblem(permission);
      return null;
    }
    setProblem(null);
    const lastKnown = onLastKnown && (await locator.lastKnown());
    if (lastKnown) {
      onLastKnown(lastKnown);
    }
    const position = (await locator.current()) ?? lastKnown ?? null;
    setProblem(position ? null : 'noFix');
    return position;
  };

  return { problem, locate };
}
