import { formatPhone } from '../common';
import { formatNationalId, phonesOf, type Customer } from '../customers';
import { documentCodes, phoneCode, probeCost, type CodeKind } from './codes';
import {
  COST,
  forgivingCost,
  motorcycleForgivingCost,
  wholeWordCost,
} from './costs';
import {
  describeMotorcycle,
  formsOf,
  type DescribedMotorcycle,
} from './descriptions';
import { memoized } from './memoized';
import { readingsOf, type Reading, type Term } from './terms';
import { spellingOf, wordsOf, type Spelling } from './words';

/** A word or a code as it is shown, and as it is searched. */
export interface Part {
  kind: 'name' | 'description' | CodeKind;
  shown: string;
  words: Spelling[];
  codes: string[];
}

export interface MotorcycleParts<Motorcycle> {
  motorcycle: Motorcycle;
  plate: Part;
  description: Part[];
}

export interface CustomerParts {
  nameWords: Part[];
  phones: Part[];
  document: Part;
  fleet: MotorcycleParts<Customer['motorcycles'][number]>[];
  all: Part[];
}

function codePart(kind: CodeKind, shown: string, codes: string[]): Part {
  return { kind, shown, codes, words: [] };
}

function descriptionParts(description: string): Part[] {
  const shownWords = description.normalize().split(' ').filter(Boolean);
  return shownWords.map((shown, turn) => {
    const [following] = wordsOf(shownWords[turn + 1] ?? '');
    const forms = wordsOf(shown).flatMap((word, place, words) =>
      formsOf(word, words[place + 1] ?? following),
    );
    return {
      kind: 'description',
      shown,
      codes: [],
      words: [...new Set(forms)].map(spellingOf),
    };
  });
}

/** Motorcycles that are described alike share those parts. */
export function fleetPartsOf<Motorcycle extends DescribedMotorcycle>(
  motorcycles: Motorcycle[],
): MotorcycleParts<Motorcycle>[] {
  const partsOfDescription = memoized(descriptionParts);
  return motorcycles.map(motorcycle => ({
    motorcycle,
    plate: codePart('plate', motorcycle.plate, [motorcycle.plate]),
    description: partsOfDescription(describeMotorcycle(motorcycle)),
  }));
}

export function partsOf(customer: Customer): CustomerParts {
  const nameWords = customer.name
    .normalize()
    .split(' ')
    .map((shown): Part => ({
      kind: 'name',
      shown,
      codes: [],
      words: wordsOf(shown).map(spellingOf),
    }));
  const phones = phonesOf(customer).map(phone =>
    codePart('phone', formatPhone(phone), [phoneCode(phone)]),
  );
  const document = codePart(
    'document',
    formatNationalId(customer),
    documentCodes(customer),
  );
  const fleet = fleetPartsOf(customer.motorcycles);
  const ofFleet = new Set(
    fleet.flatMap(({ plate, description }) => [plate, ...description]),
  );
  return {
    nameWords,
    phones,
    document,
    fleet,
    all: [...nameWords, ...phones, document, ...ofFleet],
  };
}

export function readingsAmong(parts: Part[], query: string): Reading[] {
  const known = new Set(
    parts.flatMap(({ words }) => words.map(({ text }) => text)),
  );
  return readingsOf(query, word => known.has(word));
}

/** What the index would charge for a term in that part. */
export function costInPart(
  { spelling, probes, isWhole }: Term,
  { kind, words, codes }: Part,
): number {
  const looseCost = kind === 'name' ? forgivingCost : motorcycleForgivingCost;
  const wordCost = isWhole ? wholeWordCost : looseCost;
  const extra = kind === 'description' ? COST.motorcycleByOneWord : 0;
  return Math.min(
    ...words.map(word => extra + wordCost(spelling, word)),
    ...probes
      .filter(probe => probe.kind === kind)
      .flatMap(probe => codes.map(code => probeCost(probe, code))),
  );
}
