import { parsePhone } from '../common/phones';
import { tidyPlate } from '../common/plates';
import { emailSchema } from '../common/text';
import { readDocument, type IdentityDocument } from '../customers/documents';
import type { DocumentType } from '../customers/records';
import { cellWords, isFormulaError, type SheetCell } from '../imports/cells';

/** What a cell that may hold several values was found to hold. */
export interface Found {
  values: string[];
  /** False when it holds something else too. */
  isWhole: boolean;
}

const SHORTEST_PHONE = 7;
const MOST_DIGIT_GROUPS = 8;
const BETWEEN_PHONES = /[^\d\s()+.,'\u2010-\u2015-]+/;
const PLATE = /\b[a-z]{3}[\s.·•–-]{0,3}\d{2}[\s-]?[a-z\d]\b/gi;
// Only a motorcycle's form, since `NKD 125` is a line. `Cra 45a` is a street.
const PLATE_AMONG_WORDS =
  /(?:^|[\s(,/-]+)(?:placa:? )?(?!(?:cra|kra|cll|apt) )([a-z]{3}[ -]?\d{2}[a-z])(?:\)|(?=$|[\s,./-]))/gi;
const NOTHING =
  /^([-–—_.?*x0 ]*|n[/. ]?[ad]\.?|s\/?[nd]|no|null|none|ningun[oa]|no (tiene|aplica|registra|reporta|sabe|hay)|sin (datos?|placas?|tel[eé]fono|celular|correo|n[uú]mero|direcci[oó]n|documento|nombre))$/i;

const DOCUMENT_NAMES: [DocumentType, RegExp][] = [
  ['CE', /^c ?e$|extranjeria/],
  ['TI', /^t ?i$|tarjeta/],
  ['PPT', /^p ?p ?t$|proteccion/],
  ['NIT', /^n ?i ?t$|tributaria/],
  ['passport', /^(pas?|pp)$|pas+a?port/],
  ['CC', /^c ?c$|^cedula( de ciudadania)?$/],
];

/** `N/A`, `no tiene`, `-` and `0` stand for an empty cell. */
export function meansNothing(text: string): boolean {
  return NOTHING.test(text) || isFormulaError(text);
}

function hasWords(text: string): boolean {
  return /[a-z]{2}/i.test(text);
}

function digitCount(groups: string[]): number {
  return groups.join('').replace(/\D/g, '').length;
}

/** Takes the first number off the groups, and answers it if it is a phone. */
function takePhone(groups: string[]): string | null {
  for (let end = Math.min(groups.length, MOST_DIGIT_GROUPS); end > 0; end--) {
    const phone = parsePhone(groups.slice(0, end).join(' '));
    // With a few digits left over, it is the start of some longer number.
    if (
      phone &&
      (end === groups.length || digitCount(groups.slice(end)) >= SHORTEST_PHONE)
    ) {
      groups.splice(0, end);
      return phone;
    }
  }
  // A whole number goes, or the end of `+1 305 555 0142` would pass for a mobile.
  const dropped: string[] = [];
  while (groups.length > 0 && digitCount(dropped) < SHORTEST_PHONE) {
    dropped.push(...groups.splice(0, 1));
  }
  return null;
}

/** A space or a hyphen may part two phones, or the digits of one. */
export function findPhones(text: string): Found {
  const phones: (string | null)[] = [];
  for (const piece of text.split(BETWEEN_PHONES)) {
    const groups = piece.match(/\+?\d+/g) ?? [];
    while (groups.length > 0) {
      phones.push(takePhone(groups));
    }
  }
  const values = phones.filter(phone => phone !== null);
  return {
    values,
    isWhole: values.length === phones.length && !hasWords(text),
  };
}

export function findPlates(text: string): Found {
  const rest = text.replace(PLATE, '');
  return {
    values: (text.match(PLATE) ?? []).map(tidyPlate),
    isWhole: !hasWords(rest) && !/\d/.test(rest),
  };
}

export function findEmails(text: string): Found {
  const words = text.split(/[\s,;:/<>]+/).filter(Boolean);
  const values = words
    .filter(word => word.includes('@'))
    .flatMap(word => emailSchema.safeParse(word).data ?? []);
  return { values, isWhole: values.length === words.length };
}

/** A phone's contacts keep the plate in the name: `Juan NKD kdt40f`. */
export function withoutPlates(text: string): {
  rest: string;
  plates: string[];
} {
  const plates: string[] = [];
  const rest = text.replace(PLATE_AMONG_WORDS, (_, plate: string) => {
    plates.push(tidyPlate(plate));
    return '';
  });
  return {
    rest: plates.length > 0 ? rest.replace(/^[\s,./-]+/, '') : text,
    plates,
  };
}

/** The type that a cell or a heading names: `C.C.`, `Cédula de extranjería`. */
export function documentTypeIn(cell: SheetCell): DocumentType | null {
  const words = cellWords(cell);
  return DOCUMENT_NAMES.find(([, name]) => name.test(words))?.[0] ?? null;
}

/** Null for fillers such as `pendiente` or `222222222222`, which would make many people one. */
export function findDocument(
  text: string,
  documentType: DocumentType | null,
): IdentityDocument | null {
  const { error, ...document } = readDocument({
    documentType,
    nationalId: text,
  });
  const number = document.nationalId ?? '';
  const isPlausible =
    /^(?=.*\d).{5,30}$/.test(number) && !/^(.)\1+$/.test(number);
  return isPlausible && !error ? document : null;
}
