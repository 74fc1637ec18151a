import type { Coordinates } from '@guaya/domain';
import { iso1A2Code } from '@rapideditor/country-coder';
import { HttpError } from '../http/HttpError';

/** About 5 km. The library's borders are simplified, and cut through border towns. */
const MARGIN_DEGREES = 0.05;
const SHIFTS = [0, -MARGIN_DEGREES, MARGIN_DEGREES];

/** The islands count, and so does the sea around them. */
export function isInColombia({ lat, lon }: Coordinates): boolean {
  return SHIFTS.some(north =>
    SHIFTS.some(east => iso1A2Code([lon + east, lat + north]) === 'CO'),
  );
}

/** A pin that stays where it was is let through, so that it holds up no other edit. */
export function checkPin(pin: Coordinates, before?: Coordinates): void {
  const isMoved = pin.lat !== before?.lat || pin.lon !== before.lon;
  if (isMoved && !isInColombia(pin)) {
    throw HttpError.ofField(400, 'lat', 'locationAbroad');
  }
}
