import { LIKENESS, pairOff } from './likeness';
import type { Resemblance } from './resemblances';
import type { Entry, NameWord, SearchTables } from './SearchTables';

/** A phone, document or plate says as much as this many words. */
const WORDS_IN_A_CODE = 2;
/** Points are whole numbers, which an interpreter adds up much faster. */
const POINTS = 100;
/** A word that the book has was probably meant as typed, so likeness to it falls off by this power. */
const FALL_OFF_FROM_A_KNOWN_WORD = 3;
const SHARE_IN_ANOTHER_ORDER = 0.85;

/** What one term is worth to each customer. */
interface Evidence {
  byWord: Map<NameWord, { worth: number; likeness: number }>;
  /** By slot, for their codes and motorcycles. */
  otherwise: Uint16Array;
}

export interface Score {
  points: number;
  /** How many words of the query are like something of theirs. */
  agreements: number;
  /** The same, with each counted by how alike it is. */
  likeness: number;
  wordsOfName: number;
}

/** For each likeness, how many have that much or more. The most alike must come first. */
function countsByLikeness(resemblances: Resemblance[]): Map<number, number> {
  const counts = new Map<number, number>();
  let count = 0;
  for (const { likeness, slots } of resemblances) {
    count += slots.length;
    counts.set(likeness, count);
  }
  return counts;
}

/** Adds up, term by term, how much each customer is like a query. */
export class Tally {
  /** Those with any points. */
  readonly slots: number[] = [];
  /** By slot. These may be too high, since one word of a name may have answered two terms. */
  readonly points: Uint16Array;
  readonly agreements: Uint8Array;
  readonly wordsOfName: Uint8Array;
  private readonly evidence: Evidence[] = [];
  private readonly codeHolders = new Set<number>();

  constructor(private readonly tables: SearchTables) {
    this.points = new Uint16Array(tables.entries.length);
    this.agreements = new Uint8Array(tables.entries.length);
    this.wordsOfName = new Uint8Array(tables.entries.length);
  }

  addTerm(resemblances: Resemblance[]): void {
    const { points, agreements, wordsOfName, slots: reached } = this;
    const byWord: Evidence['byWord'] = new Map();
    const otherwise = new Uint16Array(points.length);
    const isCounted = new Uint8Array(points.length);
    // Rarity goes by all who are as alike, or a rare misspelling would outweigh the word itself.
    const counts = countsByLikeness(resemblances);
    const fallOff = counts.has(LIKENESS.same) ? FALL_OFF_FROM_A_KNOWN_WORD : 1;

    for (const { likeness, slots, word, isWholeCode } of resemblances) {
      const rarity = Math.log(
        1 + this.tables.size / (counts.get(likeness) ?? 1),
      );
      const words = isWholeCode ? WORDS_IN_A_CODE : 1;
      const worth = Math.ceil(POINTS * words * likeness ** fallOff * rarity);
      if (word) {
        byWord.set(word, { worth, likeness });
      } else {
        slots.forEach(slot => (otherwise[slot] ||= worth));
      }
      if (isWholeCode) {
        slots.forEach(slot => this.codeHolders.add(slot));
      }
      for (let i = 0; i < slots.length; i++) {
        const slot = slots[i] as number;
        if (!isCounted[slot]) {
          isCounted[slot] = 1;
          if (!points[slot]) {
            reached.push(slot);
          }
          (points[slot] as number) += worth;
          (agreements[slot] as number) += words;
          (wordsOfName[slot] as number) += word ? 1 : 0;
        }
      }
    }
    this.evidence.push({ byWord, otherwise });
  }

  /** A customer's true score, with each word of their name answering one term. */
  scoreOf({ words }: Entry, slot: number): Score {
    const pairs = pairOff(
      this.evidence.flatMap(({ byWord, otherwise }, term) => [
        ...words.map((word, part) => ({
          term,
          part,
          ...(byWord.get(word) ?? { worth: 0, likeness: LIKENESS.none }),
        })),
        // A part of its own, since codes and motorcycles may answer any number of terms.
        {
          term,
          part: words.length + term,
          worth: otherwise[slot] ?? 0,
          likeness: LIKENESS.same,
        },
      ]),
    );
    const inName = pairs.filter(({ part }) => part < words.length);
    const isReordered = inName.some(a =>
      inName.some(b => a.term < b.term && a.part > b.part),
    );
    const points = pairs.reduce((sum, { worth }) => sum + worth, 0);
    return {
      points: isReordered ? points * SHARE_IN_ANOTHER_ORDER : points,
      agreements:
        pairs.length + (this.codeHolders.has(slot) ? WORDS_IN_A_CODE - 1 : 0),
      likeness: pairs.reduce((sum, { likeness }) => sum + likeness, 0),
      wordsOfName: inName.length,
    };
  }
}
