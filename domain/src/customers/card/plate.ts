import { plateInText, plateSizedRuns } from '../../search/plateReading';
import {
  countFound,
  theOnly,
  withoutPunctuation,
  type Words,
} from './cardText';

const CAR_CLASSES = ['AUTOMOVIL', 'CAMIONETA', 'CAMPERO'];
/** 0 and 5 are left out: they end lines such as XTZ125. */
const AS_LAST_LETTER: Record<string, string> = { 4: 'A', 6: 'G', 8: 'B' };

export function plateOnCard(lines: Words[]): string | null {
  const isCar = countFound(lines, CAR_CLASSES) > 0;
  const plates = lines
    .flatMap(line => plateSizedRuns(line.map(withoutPunctuation)))
    // Repairing these three would turn the line XR150L into a plate.
    .filter(run => /^[A-Z]{3}[A-Z\d]{3}$/.test(run))
    .flatMap(run => plateInText(run) ?? []);

  return theOnly(
    isCar
      ? plates
      : plates
          .map(plate =>
            plate.replace(/\d$/, digit => AS_LAST_LETTER[digit] ?? digit),
          )
          .filter(plate => /[A-Z]$/.test(plate)),
  );
}
