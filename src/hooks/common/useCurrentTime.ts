import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const TICK_MS = 30_000;

/** The present moment, kept moving while the screen is in front. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const untilTick = now.getTime() + TICK_MS - Date.now();
      const timer = setTimeout(() => setNow(new Date()), untilTick);
      return () => clearTimeout(timer);
    }, [now]),
  );
  return now;
}
