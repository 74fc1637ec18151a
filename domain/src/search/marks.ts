import { foldText } from '../common';
import type { Customer, CustomerMotorcycle } from '../customers';
import { COST } from './costs';
import {
  costInPart,
  partsOf,
  readingsAmong,
  type CustomerParts,
  type Part,
} from './parts';
import type { Term } from './terms';

/** Text as it is shown, cut around the stretch to mark, if any. */
export interface Marked {
  before: string;
  match: string;
  after: string;
}

export interface MotorcycleMarks {
  motorcycle: CustomerMotorcycle;
  plate: Marked;
  description: Marked[];
}

export interface CustomerMarks {
  nameWords: Marked[];
  /** The one that is marked, or else their first. */
  phone: Marked;
  document: Marked;
  fleet: MotorcycleMarks[];
  /** The motorcycles that the query is about. */
  motorcycleIds: string[];
}

function unmarked(shown: string = ''): Marked {
  return { before: shown, match: '', after: '' };
}

export function markedBetween(
  shown: string,
  start: number = 0,
  end: number = shown.length,
): Marked {
  return {
    before: shown.slice(0, start),
    match: shown.slice(start, end),
    after: shown.slice(end),
  };
}

/** Of the motorcycles that have a mark, only those with the most keep theirs. */
export function withMarks(
  parts: CustomerParts,
  marks: Map<Part, Marked>,
): CustomerMarks {
  const mark = (part: Part): Marked => marks.get(part) ?? unmarked(part.shown);
  const phone = parts.phones.find(part => marks.has(part)) ?? parts.phones[0];
  const counts = parts.fleet.map(
    ({ plate, description }) =>
      [plate, ...description].filter(part => marks.has(part)).length,
  );
  const most = Math.max(1, ...counts);
  const meant = parts.fleet.filter((_, place) => counts[place] === most);
  return {
    nameWords: parts.nameWords.map(mark),
    phone: phone ? mark(phone) : unmarked(),
    document: mark(parts.document),
    fleet: parts.fleet.map(one => {
      const show = meant.includes(one)
        ? mark
        : ({ shown }: Part) => unmarked(shown);
      return {
        motorcycle: one.motorcycle,
        plate: show(one.plate),
        description: one.description.map(show),
      };
    }),
    motorcycleIds: meant.map(({ motorcycle }) => motorcycle.id),
  };
}

/** Where the term's own characters stand. A sound-alike or a typo takes it all. */
function cutAround({ spelling }: Term, shown: string): Marked {
  const characters = spelling.text.split('').join('\\W*');
  const folded = foldText(shown);
  const found =
    new RegExp(`^${characters}|${characters}$`).exec(folded) ??
    new RegExp(characters).exec(folded);
  return found
    ? markedBetween(shown, found.index, found.index + found[0].length)
    : markedBetween(shown);
}

interface Fit {
  term: Term;
  cost: number;
  best: Part[];
}

function fitOf(term: Term, parts: Part[]): Fit {
  const costs = parts.map(part => costInPart(term, part));
  const cost = Math.min(...costs);
  return {
    term,
    cost,
    best: parts.filter((_, place) => costs[place] === cost),
  };
}

/** The terms of the reading that fits best, or none if no reading does. */
function bestFits(parts: Part[], query: string): Fit[] {
  let best: Fit[] = [];
  let lowest = COST.noMatch;
  for (const reading of readingsAmong(parts, query)) {
    const fits = reading.terms.map(term => fitOf(term, parts));
    const total = fits.reduce((sum, { cost }) => sum + cost, reading.cost);
    if (total < lowest) {
      best = fits;
      lowest = total;
    }
  }
  return best;
}

/** Shows why a query found a customer. */
export function marksFor(customer: Customer, query: string): CustomerMarks {
  const parts = partsOf(customer);
  const marks = new Map<Part, Marked>();
  const fits = bestFits(parts.all, query);
  const isDescription = ({ kind }: Part): boolean => kind === 'description';
  // Beside `nkd`, `roja` is the colour too, even for someone named Rojas.
  const described = fits.some(({ best }) => best.some(isDescription))
    ? parts.all.filter(isDescription)
    : [];
  for (const { term, best } of fits) {
    best
      .concat(
        described.filter(({ words }) =>
          words.some(({ text }) => text === term.spelling.text),
        ),
      )
      .filter(part => !marks.has(part))
      .forEach(part => marks.set(part, cutAround(term, part.shown)));
  }
  return withMarks(parts, marks);
}
