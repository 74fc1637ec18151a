import { LRUCache } from 'lru-cache';
import { MINUTE } from '../clock';
import type { Db } from '../database/db';

/** Up to this many workshops are quicker to sort by distance than to walk the map for. */
const FEW_WORKSHOPS = 100;
/** How many workshops' words are read for a word as typed, and for its near misses. */
const SAMPLE = { asTyped: 5, nearMisses: 20 };
const REMEMBERED = { max: 5_000, ttl: 10 * MINUTE };

/** Every workshop that fits something, or null if they are more than a few. */
export type FittingIds = string[] | null;

export interface WordToLookUp {
  word: string;
  typoTags: string[];
}

export interface WordUse {
  /** Of the workshops that have a word which starts so. */
  ids: FittingIds;
  /** The words of some of them or, if there are none, of some with a near miss. */
  words: string[];
}

/** MATERIALIZED keeps the limit from tempting the planner to scan the table. */
function someWorkshops(tagQuery: string, count: number): string {
  return `
    WITH matches AS MATERIALIZED (
      SELECT id, words FROM workshops WHERE listed AND spellings @@ ${tagQuery}::tsquery)
    SELECT id, words, row_number() OVER () FROM matches LIMIT ${count}`;
}

const FITTING_IDS = `
  CASE WHEN count(*) <= ${FEW_WORKSHOPS} THEN coalesce(json_agg(id), '[]') END AS ids`;

/**
 * Asks which listed workshops have some words. What many of them share costs the
 * most to look up and stays true the longest, so only that is remembered.
 */
export class ListedWords {
  private readonly sharedWords = new LRUCache<string, WordUse>(REMEMBERED);
  private readonly sharedQueries = new LRUCache<string, true>(REMEMBERED);

  constructor(private readonly db: Db) {}

  async usesOf(asked: WordToLookUp[]): Promise<Map<string, WordUse>> {
    const uses = new Map<string, WordUse>();
    for (const { word } of asked) {
      const remembered = this.sharedWords.get(word);
      if (remembered) {
        uses.set(word, remembered);
      }
    }
    const unknown = asked.filter(({ word }) => !uses.has(word));
    for (const { word, ...use } of await this.readUses(unknown)) {
      uses.set(word, use);
      if (use.ids === null) {
        this.sharedWords.set(word, use);
      }
    }
    return uses;
  }

  /** The first of some tag queries that any workshop fits. */
  async firstFitting(
    queries: string[],
  ): Promise<{ index: number; ids: FittingIds } | undefined> {
    if (this.sharedQueries.get(queries[0] ?? '')) {
      return { index: 0, ids: null };
    }
    const first = await this.db.first<{
      index: number;
      query: string;
      ids: FittingIds;
    }>(
      `SELECT place - 1 AS index, query, ids
       FROM json_array_elements_text($1) WITH ORDINALITY queries (query, place), LATERAL (
         SELECT ${FITTING_IDS} FROM (${someWorkshops('query', FEW_WORKSHOPS + 1)}) few
         HAVING count(*) > 0
       ) fitting
       ORDER BY place LIMIT 1`,
      [JSON.stringify(queries)],
    );
    if (first?.ids === null) {
      this.sharedQueries.set(first.query, true);
    }
    return first;
  }

  private async readUses(
    asked: WordToLookUp[],
  ): Promise<(WordUse & { word: string })[]> {
    if (asked.length === 0) {
      return [];
    }
    const queries = asked.map(({ word, typoTags }) => ({
      word,
      typos: typoTags.join(' | ') || null,
    }));
    const rows = await this.db.all<{
      word: string;
      ids: FittingIds;
      words: string[][];
    }>(
      `SELECT word, ids, coalesce(
         as_typed.words,
         (SELECT json_agg(words) FROM (${someWorkshops('typos', SAMPLE.nearMisses)}) near),
         '[]') AS words
       FROM json_to_recordset($1) queries (word text, typos text), LATERAL (
         SELECT ${FITTING_IDS},
           json_agg(words) FILTER (WHERE row_number <= ${SAMPLE.asTyped}) AS words
         FROM (${someWorkshops('word', FEW_WORKSHOPS + 1)}) few
       ) as_typed`,
      [JSON.stringify(queries)],
    );
    return rows.map(({ word, ids, words }) => ({
      word,
      ids,
      words: [...new Set(words.flat())],
    }));
  }
}
