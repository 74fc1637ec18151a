import { distance } from 'fastest-levenshtein';
import { formatNationalId, type Customer } from '../customers';
import { withDigitsForLetters } from './plateReading';
import type { Code } from './terms';
import type { Spelling } from './words';

/** How far a term is from what it matched. Results go by the sum, lowest first. */
export const COST = {
  exact: 0,
  /** People give their phone by its last digits. */
  phoneEnding: 10,
  beginning: 20,
  plateLetters: 30,
  ending: 30,
  inside: 40,
  soundAlike: 200,
  lookAlike: 200,
  soundAlikeBeginning: 220,
  typo: 1000,
  typoInBeginning: 1020,
  typoInSound: 1040,
  noMatch: Infinity,
};

const SHORTEST = {
  soundAlikeBeginning: 3,
  typo: 3,
  typoInBeginning: 5,
  typoInSound: 5,
  phoneEnding: 4,
  withCountryCode: 5,
};

export function spellingCost(
  { text, sound }: Spelling,
  word: Spelling,
): number {
  if (word.text.startsWith(text)) {
    return word.text === text ? COST.exact : COST.beginning;
  }
  if (!sound || !word.sound.startsWith(sound)) {
    return COST.noMatch;
  }
  if (word.sound === sound) {
    return COST.soundAlike;
  }
  return sound.length >= SHORTEST.soundAlikeBeginning
    ? COST.soundAlikeBeginning
    : COST.noMatch;
}

/** Levenshtein counts two letters that changed places as two edits. */
function hasTwoLettersSwapped(typed: string, meant: string): boolean {
  const at = typed.split('').findIndex((letter, i) => letter !== meant[i]);
  const swapped = typed.charAt(at + 1) + typed.charAt(at);
  return typed.slice(0, at) + swapped + typed.slice(at + 2) === meant;
}

function isOneSlipFrom(typed: string, meant: string): boolean {
  if (Math.abs(typed.length - meant.length) > 1) {
    return false;
  }
  const edits = distance(typed, meant);
  return edits === 1 || (edits === 2 && hasTwoLettersSwapped(typed, meant));
}

export function mayHoldTypo({ text, sound }: Spelling): boolean {
  return sound !== '' && text.length >= SHORTEST.typo;
}

function typoCost({ text, sound }: Spelling, word: Spelling): number {
  if (isOneSlipFrom(text, word.text)) {
    return COST.typo;
  }
  if (
    text.length >= SHORTEST.typoInBeginning &&
    (isOneSlipFrom(text, word.text.slice(0, text.length)) ||
      isOneSlipFrom(text, word.text.slice(0, text.length + 1)))
  ) {
    return COST.typoInBeginning;
  }
  return sound.length >= SHORTEST.typoInSound &&
    isOneSlipFrom(sound, word.sound)
    ? COST.typoInSound
    : COST.noMatch;
}

/** Also takes one letter that is wrong, missing, extra or swapped with the next. */
export function forgivingCost(typed: Spelling, word: Spelling): number {
  const cost = spellingCost(typed, word);
  return cost === COST.noMatch && mayHoldTypo(typed)
    ? typoCost(typed, word)
    : cost;
}

function fragmentCost(fragment: string, whole: string): number {
  if (!whole.includes(fragment)) {
    return COST.noMatch;
  }
  if (whole.startsWith(fragment)) {
    return whole === fragment ? COST.exact : COST.beginning;
  }
  return whole.endsWith(fragment) ? COST.ending : COST.inside;
}

export function phoneCost({ text }: Code, phone: string): number {
  const hasCountryCode =
    text.length >= SHORTEST.withCountryCode && text.startsWith('57');
  const digits = phone.slice(hasCountryCode ? '+'.length : '+57'.length);
  const cost = fragmentCost(text, digits);
  return cost === COST.ending && text.length >= SHORTEST.phoneEnding
    ? COST.phoneEnding
    : cost;
}

/** A NIT is stored without its check digit, but people type that too. */
export function documentOf(customer: Customer): string {
  return customer.documentType === 'NIT'
    ? formatNationalId(customer).replace(/\D/g, '')
    : (customer.nationalId ?? '');
}

export function documentCost({ text, kind }: Code, customer: Customer): number {
  if (kind === 'plateLetters') {
    return COST.noMatch;
  }
  return text === customer.nationalId
    ? COST.exact
    : fragmentCost(text, documentOf(customer));
}

export function plateCost({ text, kind }: Code, plate: string): number {
  if (kind === 'plateLetters') {
    return plate.startsWith(text) ? COST.plateLetters : COST.noMatch;
  }
  const cost = fragmentCost(text, plate);
  return cost === COST.noMatch && kind === 'mixed'
    ? COST.lookAlike +
        fragmentCost(withDigitsForLetters(text), withDigitsForLetters(plate))
    : cost;
}

/** The best that a code does among a customer's phone, document and plates. */
export function codeCost(code: Code, customer: Customer): number {
  return customer.motorcycles.reduce(
    (lowest, { plate }) => Math.min(lowest, plateCost(code, plate)),
    Math.min(
      phoneCost(code, customer.phone ?? ''),
      documentCost(code, customer),
    ),
  );
}
