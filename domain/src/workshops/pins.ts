import type { Coordinates } from '../common/records';
import { areInSameArea } from './distance';
import { bareCityName, townNamed } from './towns';

/** A spot that was marked for a workshop. */
export interface Pin {
  spot: Coordinates;
  /** The city that the profile gave at the time. */
  city: string;
  /** Marked by GPS or on the map in the form that is open, perhaps before its city was typed. */
  isJustMarked: boolean;
}

/** Whether the pin still stands once the profile gives this city. */
export function pinFitsCity(pin: Pin, city: string): boolean {
  const town = townNamed(city);
  return (
    bareCityName(city) === bareCityName(pin.city) ||
    (pin.isJustMarked && (!town || areInSameArea(town, pin.spot)))
  );
}
