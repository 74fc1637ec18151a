import { createContext, useEffect, useState, type ReactNode } from 'react';

// Longer than a double tap, and shorter than reading the row that has moved in.
const HELD_MS = 600;

/** True for a moment after the controls inside a `ShiftGuard` have moved. */
export const HasShiftedContext = createContext(false);

interface ShiftGuardProps {
  /** One for each row, in order. */
  keys: string[];
  /** The search or filter. Rows that change with it were asked for, and take taps at once. */
  subject?: string;
  children: ReactNode;
}

/** When a row goes or moves, a tap that was meant for it must not reach the one that takes its place. */
export function ShiftGuard({
  keys,
  subject,
  children,
}: ShiftGuardProps): ReactNode {
  const [shown, setShown] = useState({ keys, subject, hasShifted: false });

  const isDisplaced = shown.keys.some((key, index) => key !== keys[index]);
  if (isDisplaced || keys.length !== shown.keys.length) {
    setShown({
      keys,
      subject,
      hasShifted: isDisplaced && subject === shown.subject,
    });
  }

  useEffect(() => {
    if (shown.hasShifted) {
      const timer = setTimeout(
        () => setShown({ ...shown, hasShifted: false }),
        HELD_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [shown]);

  return (
    <HasShiftedContext value={shown.hasShifted}>{children}</HasShiftedContext>
  );
}
