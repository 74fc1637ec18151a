import type { Town } from '@guaya/domain';
import {
  serviceTag,
  streetTags,
  tagsOfService,
  townTag,
} from '../workshops/tags';
import { isFiller, servicesCalled, townsIn } from '../workshops/vocabulary';
import { joinedPairs, nameWords, splitStreets } from '../workshops/words';
import type { FittingIds, ListedWords } from './ListedWords';
import { readWords, type ReadWord } from './spelling';

const MAX_WORDS = 12;
/** Every combination of this many is tried. */
const MAX_OPTIONAL_TERMS = 4;

/** One thing that was asked for. A workshop fits by having any of its tags. */
export interface Term {
  typed: string;
  tags: string[];
  /** A town or a service. A name or a street is left out rather than find nothing. */
  isRequired: boolean;
}

/** What the text of a search asks for. */
export interface Reading {
  /** A workshop must fit them all. */
  terms: Term[];
  /** Every workshop that does, when they are known to be few. */
  ids?: FittingIds;
  ignoredWords: string[];
  town?: Town;
  /** The tags of a name made of nothing but a service or a town, such as El Carburador. */
  phrase?: string[];
}

const EVERY_WORKSHOP: Reading = { terms: [], ignoredWords: [] };

export function tagQueryOf(terms: Pick<Term, 'tags'>[]): string {
  return terms.map(({ tags }) => `(${tags.join(' | ')})`).join(' & ');
}

function termOf({ typed, meanings }: ReadWord): Term {
  const services = meanings.flatMap(servicesCalled).map(serviceTag);
  return {
    typed,
    tags: [...new Set([...meanings, ...services])],
    isRequired: services.length > 0,
  };
}

function subsetsOf(terms: Term[]): Term[][] {
  return terms.reduce<Term[][]>(
    (subsets, term) => subsets.flatMap(subset => [[...subset, term], subset]),
    [[]],
  );
}

function lettersIn(terms: Term[]): number {
  return terms.reduce((sum, { typed }) => sum + typed.length, 0);
}

/**
 * As much of what was typed as some listed workshop fits. Filters and position
 * play no part, so that the text means the same on every page and under every chip.
 */
async function bestFit(listed: ListedWords, terms: Term[]): Promise<Reading> {
  const required = terms.filter(term => term.isRequired);
  const optional = terms
    .filter(term => !term.isRequired)
    .slice(0, MAX_OPTIONAL_TERMS);
  const choices = subsetsOf(optional)
    .filter(subset => subset.length > 0)
    .sort((one, other) => lettersIn(other) - lettersIn(one))
    .map(subset => [...required, ...subset]);
  const fitting = await listed.firstFitting(choices.map(tagQueryOf));
  const kept = (fitting && choices[fitting.index]) ?? required;
  return {
    terms: kept,
    ids: fitting?.ids,
    ignoredWords: terms
      .filter(term => !kept.includes(term))
      .map(({ typed }) => typed),
  };
}

/** `el taller` may start a name. Otherwise, like `taller de motos`, it asks for any workshop. */
async function readFillers(
  listed: ListedWords,
  words: ReadWord[],
): Promise<Reading> {
  const typed = words.map(word => word.typed).join('');
  const terms = [{ typed, tags: [typed], isRequired: false }];
  const fitting = await listed.firstFitting([tagQueryOf(terms)]);
  return fitting
    ? { terms, ids: fitting.ids, ignoredWords: [] }
    : EVERY_WORKSHOP;
}

/** Null when no workshop fits any of the text. */
export async function readSearchText(
  listed: ListedWords,
  text: string,
): Promise<Reading | null> {
  if (nameWords(text).length === 0) {
    return text === '' ? EVERY_WORKSHOP : null;
  }
  const { streets, words: typedWords } = splitStreets(text);
  const words = await readWords(listed, typedWords.slice(0, MAX_WORDS));
  const [mention] = townsIn(words.map(({ meanings }) => meanings.join()));
  const otherWords = mention
    ? [...words.slice(0, mention.start), ...words.slice(mention.end)]
    : words;
  const town = mention?.town;
  const meaningful = otherWords.filter(
    ({ meanings }) => !meanings.some(isFiller),
  );

  const asked: Term[] = [
    ...(town
      ? [{ typed: town.name, tags: [townTag(town)], isRequired: true }]
      : []),
    ...streets.map(typed => ({
      typed,
      tags: streetTags(typed),
      isRequired: false,
    })),
    ...meaningful.map(termOf),
  ];
  if (asked.length === 0) {
    return readFillers(listed, words);
  }

  if (asked.every(term => term.isRequired)) {
    const possibleName = otherWords.length > 1 ? otherWords : words;
    const phrase = joinedPairs(
      possibleName.flatMap(({ meanings }) => meanings.slice(0, 1)),
    );
    return { terms: asked, ignoredWords: [], town, phrase };
  }
  const ids = meaningful[0]?.ids;
  if (asked.length === 1 && ids !== undefined) {
    return { terms: asked, ids, ignoredWords: [] };
  }
  const reading = await bestFit(listed, asked);
  return reading.terms.length > 0 ? { ...reading, town } : null;
}

/** The one of a workshop's services that fits most of the terms, if any fits one. */
export function serviceFitting(
  terms: Pick<Term, 'tags'>[],
  services: string[],
): string | null {
  const fits = services
    .map(tagsOfService)
    .map(
      offered =>
        terms.filter(({ tags }) => tags.some(tag => offered.includes(tag)))
          .length,
    );
  return services[fits.indexOf(Math.max(1, ...fits))] ?? null;
}
