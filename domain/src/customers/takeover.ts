import type { CustomerMotorcycle } from './records';
import type { CustomerMotorcycleFields } from './schemas';

/** An odometer only goes up, so the lower of two readings is the older. */
function higherKm(one: number | null, other: number | null): number | null {
  return one === null || other === null ? (one ?? other) : Math.max(one, other);
}

/** `first` wins, `second` fills its blanks, and the higher mileage stays. */
export function combinedMotorcycle(
  first: CustomerMotorcycleFields,
  second: CustomerMotorcycleFields,
): CustomerMotorcycleFields {
  return {
    plate: first.plate,
    brand: first.brand ?? second.brand,
    model: first.model ?? second.model,
    year: first.year ?? second.year,
    color: first.color ?? second.color,
    currentKm: higherKm(first.currentKm, second.currentKm),
  };
}

/** A motorcycle as its buyer gets it. What was typed wins, and what was left blank stays. */
export function takenOver(
  known: CustomerMotorcycle,
  typed: CustomerMotorcycleFields,
): CustomerMotorcycle {
  return {
    ...known,
    ...combinedMotorcycle(typed, known),
    linked: false,
  };
}
