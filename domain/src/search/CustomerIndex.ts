import type { Customer } from '../customers';
import { AlphabeticalList } from './AlphabeticalList';
import { CodeList } from './CodeList';
import { forgivingCost, mayHoldTypo, spellingCost } from './costs';
import {
  codesOf,
  hitOf,
  hitsFor,
  type Entry,
  type JudgedTerm,
  type RankedCustomer,
} from './matching';
import { bestOf, compareRanks } from './ordering';
import type { NameCursor, SearchRank } from './schemas';
import { readingsOf, respacedReadingsOf, type Term } from './terms';
import { Vocabulary } from './Vocabulary';
import { wordsOf } from './words';

/** Typos are tried only for a query that finds fewer customers than this. */
const FEW_HITS = 5;

/** A workshop's customers in memory. The phone and the server search with this. */
export class CustomerIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly vocabulary = new Vocabulary<Entry>();
  private readonly codeList = new CodeList<Entry>();
  /** Built when first listed, since a search does not need it. */
  private byName: AlphabeticalList | null = null;

  get size(): number {
    return this.entries.size;
  }

  /** Adds a customer, or replaces the one with that id. */
  put(customer: Customer): void {
    this.remove(customer.id);
    const entry: Entry = {
      customer,
      words: [],
      seenAt: Date.parse(customer.lastVisitAt ?? customer.createdAt),
    };
    entry.words = wordsOf(customer.name).map(word =>
      this.vocabulary.add(word, entry),
    );
    this.entries.set(customer.id, entry);
    this.codeList.add(codesOf(customer), entry);
    this.byName?.add(customer);
  }

  remove(id: string): void {
    const entry = this.entries.get(id);
    if (entry) {
      entry.words.forEach(word => this.vocabulary.remove(word, entry));
      this.entries.delete(id);
      this.codeList.remove(entry);
      this.byName?.remove(entry.customer);
    }
  }

  get(id: string): Customer | undefined {
    return this.entries.get(id)?.customer;
  }

  /** Everyone, in no particular order. */
  customers(): Customer[] {
    return Array.from(this.entries.values(), ({ customer }) => customer);
  }

  alphabetical(limit: number, after?: NameCursor): Customer[] {
    this.byName ??= new AlphabeticalList(this.customers());
    return this.byName.page(limit, after);
  }

  /** Those who last visited or were last registered. */
  recent(limit: number): Customer[] {
    const hits = Array.from(this.entries.values(), entry => hitOf(entry, 0));
    return bestOf(hits, limit).map(({ customer }) => customer);
  }

  /** The best matches by name, phone, document or plate. */
  search(query: string, limit: number, after?: SearchRank): RankedCustomer[] {
    const readings = readingsOf(query).map(terms => this.judge(terms));
    let hits = hitsFor(readings);
    const doubted = readings.flat().filter(term => mayHoldTypo(term.spelling));
    if (hits.length < FEW_HITS && doubted.length > 0) {
      for (const term of doubted) {
        term.wordCosts = this.vocabulary.judge(term.spelling, forgivingCost);
      }
      hits = hitsFor(readings);
    }
    if (hits.length === 0) {
      const respaced = respacedReadingsOf(query, word =>
        this.vocabulary.has(word),
      );
      hits = hitsFor(respaced.map(terms => this.judge(terms)));
    }
    return bestOf(
      after ? hits.filter(hit => compareRanks(hit, after) > 0) : hits,
      limit,
    );
  }

  private judge(terms: Term[]): JudgedTerm[] {
    return terms.map(({ spelling, place, code }) => ({
      spelling,
      place,
      code,
      wordCosts: this.vocabulary.judge(spelling, spellingCost),
      codeHolders: new Set(code && this.codeList.holding(code.trace)),
    }));
  }
}
