import { formatPhone, parsePhone, tidyPlate } from '../common';
import { plateInText } from './plateReading';

const PLATE_BEGINNING = /^[A-Z]{3}\d{1,2}$/;
const NUMBER = /^[A-Z]{0,2}\d+$/;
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
  const bare = tidyPlate(text);
  const phone = parsePhone(text);
  if (phone || PHONE_BEGINNING.test(text)) {
    return { field: 'phone', value: phone ? formatPhone(phone) : text };
  }
  if (NUMBER.test(bare)) {
    return { field: 'nationalId', value: text.toUpperCase() };
  }
  const plate = PLATE_BEGINNING.test(bare) ? bare : plateInText(bare);
  return plate
    ? { field: 'plate', value: plate }
    : { field: 'name', value: capitalized(text) };
}
