import { formatPhone, parsePhone, PLATE_PATTERN } from '../common';
import { withDigitsForLetters } from './plateReading';
import { NOT_NAMES, PARTICLES } from './speech';
import { wordsOf } from './words';

const NUMBER = /^[+(\d][\d ().-]*$/;
// Cédulas start with 3 too, but they are shorter than a phone or have dots.
const PHONE_BEGINNING = /^(\+|3\d\d[ -]\d)[\d -]*$/;
const DOCUMENT =
  /^(?:(C\.?C|C\.?E|T\.?I|PPT|NIT)\W*)?([A-Z]{0,2}\d[\d. -]{4,})$/;
const PLATE_BEGINNING = /^([A-Z]{3})\W*(\d[\dOI]?|[OI]\d)\W*([A-Z\d]?)$/;
/** Enough to search by, and of no use in any field. */
const LAST_DIGITS = /^\d{4}$/;

/** Parts of the registration form, as they would be typed there. */
export interface QueryFields {
  name?: string;
  phone?: string;
  documentType?: string;
  nationalId?: string;
  plate?: string;
}

type Reader = (capitals: string) => QueryFields | null;

const wholePhone: Reader = text => {
  const phone = NUMBER.test(text) && parsePhone(text);
  return phone ? { phone: formatPhone(phone) } : null;
};

const phoneBeginning: Reader = text =>
  PHONE_BEGINNING.test(text) ? { phone: text } : null;

const identityDocument: Reader = text => {
  const [, label, nationalId] = DOCUMENT.exec(text) ?? [];
  return nationalId
    ? { nationalId, ...(label && { documentType: label.replace('.', '') }) }
    : null;
};

const plateBeginning: Reader = text => {
  const [, letters, digits = '', last] = PLATE_BEGINNING.exec(text) ?? [];
  return letters
    ? { plate: letters + withDigitsForLetters(digits) + last }
    : null;
};

const wholePlate: Reader = text => {
  const fields = plateBeginning(text);
  return PLATE_PATTERN.test(fields?.plate ?? '') ? fields : null;
};

/** Removes from `words` the longest run of them that `read` accepts. */
function takeFrom(words: string[], read: Reader): QueryFields | null {
  for (let length = words.length; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const run = words.slice(start, start + length);
      const fields = read(run.join(' ').toUpperCase());
      if (fields) {
        words.splice(start, length);
        return fields;
      }
    }
  }
  return null;
}

/** With capitals, since the search box types in lower case. */
function nameFrom(words: string[]): QueryFields | null {
  const name = words
    .filter(
      word => !LAST_DIGITS.test(word) && !NOT_NAMES.has(wordsOf(word).join('')),
    )
    .map((word, place) =>
      place > 0 && PARTICLES.has(word)
        ? word
        : word.charAt(0).toUpperCase() + word.slice(1),
    )
    .join(' ');
  return /\p{L}/u.test(name) ? { name } : null;
}

/** Deals a search that found nobody out to the fields of the registration form. */
export function fieldsForQuery(query: string): QueryFields {
  const words = query.trim().split(/\s+/);
  // The phone is taken first, or `luz 300 555 0111` would give the plate LUZ300.
  const phone = takeFrom(words, wholePhone) ?? takeFrom(words, phoneBeginning);
  const plate = takeFrom(words, wholePlate);
  const document = takeFrom(words, identityDocument);
  const rest = plateBeginning(words.join(' ').toUpperCase()) ?? nameFrom(words);
  return { ...rest, ...phone, ...plate, ...document };
}
