import { capitalized } from '../../common';
import type { IdentityDocument } from '../documents';
import type { DocumentType } from '../records';
import { isOnEveryCard, splitAt, theOnly, type Words } from './cardText';
import { isColor } from './color';

const OWNER_LABELS = ['PROPIETARIO', 'APELLIDOS', 'NOMBRES', 'IDENTIFICACION'];
const PARTICLES = ['DE', 'DEL', 'LA', 'LAS', 'LOS', 'Y'];
const COMPANY_ENDING = /^(S\.?A\.?S?|LTDA|E\.?U)\.?$/;
const FEWEST_WORDS_OF_A_PERSON = 3;

const DOCUMENT =
  /(?:^| )([C€]\W{0,2}[CE]|T\W{0,2}I|N[I1]?T|PPT)\W{0,3}(\d[\d.]{4,})(?:-\d)?(?= |$)/;

/** A number of another length has lost or gained a digit. */
const DOCUMENTS: {
  label: RegExp;
  documentType: DocumentType;
  number: RegExp;
}[] = [
  { label: /C$/, documentType: 'CC', number: /^([1-9]\d{6,7}|1[0-2]\d{8})$/ },
  { label: /E$/, documentType: 'CE', number: /^\d{6,7}$/ },
  { label: /^N/, documentType: 'NIT', number: /^[89]\d{8}$/ },
  { label: /^T/, documentType: 'TI', number: /^\d{10,11}$/ },
  { label: /^P/, documentType: 'PPT', number: /^\d{6,8}$/ },
];

export function documentOnCard(lines: Words[]): IdentityDocument | null {
  const [, label = '', written = ''] =
    theOnly(lines.map(line => DOCUMENT.exec(line.join(' '))).filter(Boolean)) ??
    [];
  const nationalId = written.replace(/\./g, '');
  const kind = DOCUMENTS.find(document => document.label.test(label));
  return kind?.number.test(nationalId)
    ? { documentType: kind.documentType, nationalId }
    : null;
}

function isCompany(words: Words): boolean {
  return (
    words.length > 1 &&
    COMPANY_ENDING.test(words.at(-1) ?? '') &&
    words.every(word => /^[A-ZÑ.&]+$/.test(word))
  );
}

function isPerson(words: Words): boolean {
  const names = words.filter(word => !PARTICLES.includes(word));
  return (
    names.length >= FEWEST_WORDS_OF_A_PERSON &&
    names.every(name => /^[A-ZÑ]{3,}$/.test(name)) &&
    // Lina María is two slips from LINEA MARCA, so half of a name may look like labels.
    names.filter(isOnEveryCard).length <= names.length / 2 &&
    !isColor(words)
  );
}

function tidyWord(word: string, place: number): string {
  if (word.includes('.') || COMPANY_ENDING.test(word)) {
    return word;
  }
  return place > 0 && PARTICLES.includes(word)
    ? word.toLowerCase()
    : capitalized(word);
}

function namesAmong(lines: Words[]): string[] {
  return lines
    .map(line => line.join(' ').replace(DOCUMENT, '').trim().split(' '))
    .filter(words => isCompany(words) || isPerson(words))
    .map(words => words.map(tidyWord).join(' '));
}

/** Surnames first, as the card prints them. */
export function nameOnCard(lines: Words[]): string | null {
  const [, fromOwnerLabel] = splitAt(lines, OWNER_LABELS);
  return theOnly(namesAmong(fromOwnerLabel)) ?? theOnly(namesAmong(lines));
}
