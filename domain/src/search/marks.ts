import { foldText, formatPhone } from '../common';
import { formatNationalId, type Customer } from '../customers';
import {
  COST,
  documentCost,
  forgivingCost,
  phoneCost,
  plateCost,
} from './costs';
import { readingsOf, respacedReadingsOf, type Code, type Term } from './terms';
import { spellingOf, wordsOf } from './words';

/** Text as it is shown, cut around the part that the query matched, if any. */
export interface Marked {
  before: string;
  match: string;
  after: string;
}

export interface CustomerMarks {
  nameWords: Marked[];
  phone: Marked;
  document: Marked;
  /** The ids of the motorcycles whose plates matched. */
  motorcycleIds: string[];
}

/** Something shown of a customer, and how well a term fits it. */
interface Part {
  shown: string;
  costOf(term: Term): number;
}

function namePart(shown: string): Part {
  const words = wordsOf(shown).map(spellingOf);
  return {
    shown,
    costOf: ({ spelling }) =>
      Math.min(...words.map(word => forgivingCost(spelling, word))),
  };
}

function codePart(shown: string, costOf: (code: Code) => number): Part {
  return { shown, costOf: ({ code }) => (code ? costOf(code) : COST.noMatch) };
}

function bestPartsFor(term: Term, parts: Part[]): Part[] {
  const costs = parts.map(part => part.costOf(term));
  const lowest = Math.min(...costs);
  return lowest === COST.noMatch
    ? []
    : parts.filter((_, place) => costs[place] === lowest);
}

/** Where the term's own characters stand. A sound-alike or a typo takes it all. */
function cutAround({ spelling }: Term, shown: string): Marked {
  const characters = spelling.text.split('').join('\\W*');
  const folded = foldText(shown);
  const found =
    new RegExp(`^${characters}|${characters}$`).exec(folded) ??
    new RegExp(characters).exec(folded);
  const start = found?.index ?? 0;
  const end = found ? start + found[0].length : shown.length;
  return {
    before: shown.slice(0, start),
    match: shown.slice(start, end),
    after: shown.slice(end),
  };
}

/** Shows why a query found a customer. */
export function marksFor(customer: Customer, query: string): CustomerMarks {
  const nameWords = customer.name.normalize().split(' ').map(namePart);
  const phone = codePart(formatPhone(customer.phone), code =>
    phoneCost(code, customer.phone ?? ''),
  );
  const document = codePart(formatNationalId(customer), code =>
    documentCost(code, customer),
  );
  const plates = customer.motorcycles.map(({ id, plate }) => ({
    id,
    ...codePart(plate, code => plateCost(code, plate)),
  }));
  const parts = [...nameWords, phone, document, ...plates];

  const names = wordsOf(customer.name);
  const respaced = respacedReadingsOf(query, word => names.includes(word));
  const fits = [...readingsOf(query), ...respaced]
    .map(terms =>
      terms.map(term => ({ term, best: bestPartsFor(term, parts) })),
    )
    .find(reading => reading.every(({ best }) => best.length > 0));

  function mark(part: Part): Marked {
    const fit = fits?.find(({ best }) => best.includes(part));
    return fit
      ? cutAround(fit.term, part.shown)
      : { before: part.shown, match: '', after: '' };
  }

  return {
    nameWords: nameWords.map(mark),
    phone: mark(phone),
    document: mark(document),
    motorcycleIds: plates
      .filter(plate => mark(plate).match)
      .map(({ id }) => id),
  };
}
