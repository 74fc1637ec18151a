import { foldText, shortened } from '../common/text';

export const MAX_REASON_LENGTH = 500;

// A leak or a low level names the oil too, so the word alone is not enough.
const OIL_CHANGE =
  /cambi\w* (de |del |el )?(filtros? y (de |el )?)?aceite(?! (de|del|a) (la |las |los )?(freno|barra|suspension|telescopico))|aceite y filtro|oil change|change (the )?oil/;

export function asksForOilChange(reason: string): boolean {
  return OIL_CHANGE.test(foldText(reason));
}

/** For text that may be too long, such as an inquiry's. */
export function fittedReason(text: string): string {
  return shortened(text, MAX_REASON_LENGTH);
}

/** The owner's reason, with whatever the workshop adds on booking the same visit. */
export function joinedReasons(owners: string, workshops: string): string {
  return foldText(owners).includes(foldText(workshops))
    ? owners
    : fittedReason(`${owners}, ${workshops}`);
}
