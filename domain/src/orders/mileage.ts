const MOST_KM_BETWEEN_VISITS = 30_000;

/** Worth a second look, but allowed: odometers get replaced, and books are wrong. */
export function isDoubtfulKmIn(lastKm: number, kmIn: number): boolean {
  return kmIn < lastKm || kmIn > lastKm + MOST_KM_BETWEEN_VISITS;
}

/** The book's mileage only rises, unless it came from the `mistyped` reading. */
export function bookMileageAfter(
  currentKm: number | null,
  kmIn: number,
  mistyped?: number,
): number {
  return currentKm === null || currentKm === mistyped
    ? kmIn
    : Math.max(currentKm, kmIn);
}
