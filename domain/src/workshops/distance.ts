import type { Coordinates } from '../common/records';

const EARTH_RADIUS_KM = 6371;
const SAME_AREA_KM = 30;

/** In a straight line. */
export function kilometresBetween(
  one: Coordinates,
  other: Coordinates,
): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(other.lat - one.lat) / 2) ** 2 +
    Math.sin(radians(other.lon - one.lon) / 2) ** 2 *
      Math.cos(radians(one.lat)) *
      Math.cos(radians(other.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Whether two points are close enough to be in one city. */
export function areInSameArea(one: Coordinates, other: Coordinates): boolean {
  return kilometresBetween(one, other) <= SAME_AREA_KM;
}
