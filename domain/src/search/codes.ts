import { formatNationalId, phonesOf, type Customer } from '../customers';
import { COST } from './costs';

const DIGITS = /^\d+$/;
const PLATE_LETTERS = /^[A-Z]{1,3}$/;
// A plate has no digit left when both were typed as O or I.
const CODE = /\d|^[A-Z]{3}[OI]{2}[A-Z]$/;
const PART_OF_A_PLATE = /^[A-Z]{0,3}(\d{1,3}|\d{1,2}[A-Z])?$/;
const AFTER_COUNTRY_CODE = /^57(\d{3,})$/;
const PLATE_LENGTH = 6;
const SHORTEST_PHONE_ENDING = 4;
const LOOK_ALIKES = ['O0', 'I1'];

export const CODE_KINDS = ['phone', 'document', 'plate'] as const;
export type CodeKind = (typeof CODE_KINDS)[number];

/** Something to look for in one kind of code, and its cost by where it stands there. */
export interface Probe {
  kind: CodeKind;
  fragment: string;
  whole: number;
  beginning: number;
  ending: number;
  inside: number;
}

export function phoneCode(phone: string): string {
  return phone.slice('+57'.length);
}

/** A NIT is stored without its check digit, but people type that too. */
export function documentCodes(customer: Customer): string[] {
  const { nationalId, documentType } = customer;
  if (!nationalId) {
    return [];
  }
  return documentType === 'NIT'
    ? [nationalId, formatNationalId(customer).replace(/\D/g, '')]
    : [nationalId];
}

export function codesOf(customer: Customer): Record<CodeKind, string[]> {
  return {
    phone: phonesOf(customer).map(phoneCode),
    document: documentCodes(customer),
    plate: customer.motorcycles.map(({ plate }) => plate),
  };
}

function anywhere(kind: CodeKind, fragment: string, extra: number = 0): Probe {
  const isPhoneEnding =
    kind === 'phone' && fragment.length >= SHORTEST_PHONE_ENDING;
  return {
    kind,
    fragment,
    whole: extra + COST.exact,
    beginning: extra + COST.beginning,
    ending: extra + (isPhoneEnding ? COST.phoneEnding : COST.ending),
    inside: extra + COST.inside,
  };
}

function atBeginning(
  kind: CodeKind,
  fragment: string,
  beginning: number,
): Probe {
  return {
    kind,
    fragment,
    whole: COST.exact,
    beginning,
    ending: COST.noMatch,
    inside: COST.noMatch,
  };
}

/** Every way to write it with O or 0, and with I or 1. */
function lookAlikesOf(typed: string): string[] {
  return typed.split('').reduce(
    (beginnings, character) => {
      const choices =
        LOOK_ALIKES.find(pair => pair.includes(character)) ?? character;
      return beginnings.flatMap(beginning =>
        choices.split('').map(choice => beginning + choice),
      );
    },
    [''],
  );
}

function plateProbes(typed: string): Probe[] {
  return (typed.length <= PLATE_LENGTH ? lookAlikesOf(typed) : [])
    .filter(fragment => PART_OF_A_PLATE.test(fragment))
    .map(fragment =>
      anywhere('plate', fragment, fragment === typed ? 0 : COST.lookAlike),
    );
}

function phoneProbes(typed: string): Probe[] {
  const national = AFTER_COUNTRY_CODE.exec(typed)?.[1];
  return [
    ...(DIGITS.test(typed) ? [anywhere('phone', typed)] : []),
    ...(national ? [atBeginning('phone', national, COST.beginning)] : []),
  ];
}

/** How a typed word may be part of a phone, a document or a plate. */
export function probesFor(word: string): Probe[] {
  const typed = word.toUpperCase();
  if (PLATE_LETTERS.test(typed)) {
    return [atBeginning('plate', typed, COST.plateLetters)];
  }
  return CODE.test(typed)
    ? [
        ...phoneProbes(typed),
        anywhere('document', typed),
        ...plateProbes(typed),
      ]
    : [];
}

export function probeCost(probe: Probe, code: string): number {
  const { fragment } = probe;
  if (code.startsWith(fragment)) {
    return code === fragment ? probe.whole : probe.beginning;
  }
  if (code.endsWith(fragment)) {
    return probe.ending;
  }
  return code.includes(fragment) ? probe.inside : COST.noMatch;
}
