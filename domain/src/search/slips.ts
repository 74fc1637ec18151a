import { distance } from 'fastest-levenshtein';

/** How many characters are wrong, missing, extra or swapped with the next. Past `most`, infinitely many. */
export function slipsBetween(
  typed: string,
  meant: string,
  most: number,
): number {
  if (Math.abs(typed.length - meant.length) > most) {
    return Infinity;
  }
  const edits = distance(typed, meant);
  // Levenshtein counts two characters that changed places as two edits.
  const maySwap = edits > 1 && edits <= 2 * most;
  for (let at = 1; maySwap && at < typed.length; at++) {
    const swapped = typed.charAt(at) + typed.charAt(at - 1);
    if (meant.includes(swapped)) {
      const mended = typed.slice(0, at - 1) + swapped + typed.slice(at + 1);
      if (distance(mended, meant) === edits - 2) {
        return 1 + slipsBetween(mended, meant, most - 1);
      }
    }
  }
  return edits <= most ? edits : Infinity;
}

export function isOneSlipFrom(typed: string, meant: string): boolean {
  return slipsBetween(typed, meant, 1) === 1;
}
