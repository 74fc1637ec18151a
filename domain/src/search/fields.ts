import { formatPhone, parsePhone } from '../common';
import { withDigitsForLetters } from './plateReading';

const PLATE_OR_ITS_BEGINNING = /^([A-Z]{3})\W*(\d[\dOI]?|[OI]\d)\W*([A-Z\d]?)$/;
const DOCUMENT = /^[a-z]{0,2}\d[\d. -]*$/i;
// Cédulas start with 3 too, but they are shorter than a phone or have dots.
const PHONE_BEGINNING = /^\+|^3\d\d[ -]\d/;
const PARTICLES = ['de', 'del', 'la', 'las', 'los', 'y'];

export interface QueryField {
  field: 'name' | 'phone' | 'nationalId' | 'plate';
  value: string;
}

/** The search box types in lower case. */
function capitalized(name: string): string {
  return name
    .split(/\s+/)
    .map((word, place) =>
      place > 0 && PARTICLES.includes(word)
        ? word
        : word.charAt(0).toUpperCase() + word.slice(1),
    )
    .join(' ');
}

/** Where a search that found nobody belongs on the registration form. */
export function fieldForQuery(query: string): QueryField {
  const text = query.trim();
  const phone = parsePhone(text);
  if (phone || PHONE_BEGINNING.test(text)) {
    return { field: 'phone', value: phone ? formatPhone(phone) : text };
  }
  if (DOCUMENT.test(text)) {
    return { field: 'nationalId', value: text.toUpperCase() };
  }
  const [, letters, digits = '', last] =
    PLATE_OR_ITS_BEGINNING.exec(text.toUpperCase()) ?? [];
  return letters
    ? { field: 'plate', value: letters + withDigitsForLetters(digits) + last }
    : { field: 'name', value: capitalized(text) };
}
