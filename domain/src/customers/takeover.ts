import type { CustomerMotorcycle } from './records';
import type { CustomerMotorcycleFields } from './schemas';

/** A motorcycle as its buyer gets it. What was typed wins, and what was left blank stays. */
export function takenOver(
  known: CustomerMotorcycle,
  typed: CustomerMotorcycleFields,
): CustomerMotorcycle {
  return {
    ...known,
    brand: typed.brand ?? known.brand,
    model: typed.model ?? known.model,
    year: typed.year ?? known.year,
    color: typed.color ?? known.color,
    currentKm: typed.currentKm ?? known.currentKm,
    linked: false,
  };
}
