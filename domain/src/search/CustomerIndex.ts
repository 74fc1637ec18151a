import type { Customer } from '../customers';
import { AlphabeticalList } from './AlphabeticalList';
import { CodeList } from './CodeList';
import { COST, mayHoldTypo } from './costs';
import { codesOf, costOf, shortlist, type Entry } from './matching';
import { bestOf, compareRanks } from './ordering';
import type { NamePlace, SearchRank } from './schemas';
import { readingsOf, type Term } from './terms';
import { Vocabulary } from './Vocabulary';
import { wordsOf } from './words';

/** Typos are tried only for a query that finds fewer customers than this. */
const FEW_HITS = 5;

export interface SearchHit extends SearchRank {
  customer: Customer;
}

function hitOf({ customer, seenAt }: Entry, cost: number): SearchHit {
  return { cost, seenAt, id: customer.id, customer };
}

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
      codes: codesOf(customer),
      seenAt: Date.parse(customer.lastVisitAt ?? customer.createdAt),
    };
    entry.words = wordsOf(customer.name).map(word =>
      this.vocabulary.add(word, entry),
    );
    this.entries.set(customer.id, entry);
    this.codeList.add(entry);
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

  alphabetical(limit: number, after?: NamePlace): Customer[] {
    this.byName ??= new AlphabeticalList(this.customers());
    return this.byName.page(limit, after);
  }

  /** Those who last visited or were last registered. */
  recent(limit: number): Customer[] {
    const hits = Array.from(this.entries.values(), entry => hitOf(entry, 0));
    return bestOf(hits, limit).map(({ customer }) => customer);
  }

  /** The best matches by name, phone, document or plate. */
  search(query: string, limit: number, after?: SearchRank): SearchHit[] {
    const readings = readingsOf(query);
    let hits = this.hitsFor(readings, { allowsTypos: false });
    if (
      hits.length < FEW_HITS &&
      readings.flat().some(term => mayHoldTypo(term.spelling))
    ) {
      hits = this.hitsFor(readings, { allowsTypos: true });
    }
    return bestOf(
      after ? hits.filter(hit => compareRanks(hit, after) > 0) : hits,
      limit,
    );
  }

  private hitsFor(
    readings: Term[][],
    { allowsTypos }: { allowsTypos: boolean },
  ): SearchHit[] {
    const judgedReadings = readings.map(terms =>
      terms.map(term => ({
        ...term,
        wordCosts: this.vocabulary.judge(term.spelling, allowsTypos),
      })),
    );
    const hits: SearchHit[] = [];
    shortlist(judgedReadings, this.codeList).forEach(entry => {
      const cost = judgedReadings.reduce(
        (lowest, terms) => Math.min(lowest, costOf(entry, terms)),
        COST.noMatch,
      );
      if (cost !== COST.noMatch) {
        hits.push(hitOf(entry, cost));
      }
    });
    return hits;
  }
}
