import { COST } from './costs';
import type { DescribedMotorcycle } from './descriptions';
import { compareText } from './ordering';
import { costInPart, fleetPartsOf, readingsAmong } from './parts';

export function comparePlates(
  a: { plate: string },
  b: { plate: string },
): number {
  return compareText(a.plate, b.plate);
}

/** The motorcycles that a query fits by plate, brand, line or colour, in the order of their plates. */
export function searchFleet<Motorcycle extends DescribedMotorcycle>(
  motorcycles: Motorcycle[],
  query: string,
): Motorcycle[] {
  const sorted = [...motorcycles].sort(comparePlates);
  if (query.trim() === '') {
    return sorted;
  }
  const fleet = fleetPartsOf(sorted);
  const readings = readingsAmong(
    fleet.flatMap(({ description }) => description),
    query,
  );
  return fleet
    .filter(({ plate, description }) =>
      readings.some(({ terms }) =>
        terms.every(term =>
          [plate, ...description].some(
            part => costInPart(term, part) !== COST.noMatch,
          ),
        ),
      ),
    )
    .map(({ motorcycle }) => motorcycle);
}
