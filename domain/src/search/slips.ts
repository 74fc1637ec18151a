import { distance } from 'fastest-levenshtein';

/** How many characters are wrong, missing, extra or swapped with the next. */
export function slipsBetween(typed: string, meant: string): number {
  const edits = distance(typed, meant);
  // Levenshtein counts two characters that changed places as two edits.
  for (let at = 1; edits > 1 && at < typed.length; at++) {
    const swapped = typed.charAt(at) + typed.charAt(at - 1);
    if (meant.includes(swapped)) {
      const mended = typed.slice(0, at - 1) + swapped + typed.slice(at + 1);
      if (distance(mended, meant) === edits - 2) {
        return 1 + slipsBetween(mended, meant);
      }
    }
  }
  return edits;
}

export function isOneSlipFrom(typed: string, meant: string): boolean {
  return (
    Math.abs(typed.length - meant.length) <= 1 &&
    slipsBetween(typed, meant) === 1
  );
}
