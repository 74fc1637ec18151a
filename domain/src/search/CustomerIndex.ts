import type { Customer } from '../customers';
import type { CustomerTest } from './filters';
import { FEW_MATCHES, findMatches, type Wanted } from './matching';
import {
  compareRanks,
  compareText,
  ranked,
  Shortlist,
  wouldPrecede,
  type RankedCustomer,
} from './ordering';
import type { NameCursor, SearchRank } from './schemas';
import { SearchTables, sortKeyOf, type Entry } from './SearchTables';
import { findSimilar, type SimilarCustomer } from './similar';
import { readingsOf } from './terms';

export interface SearchAnswer {
  matches: RankedCustomer[];
  /** The closest others, when few match. Only a first page has any. */
  similar: SimilarCustomer[];
}

function compareNames(a: Entry, b: Entry): number {
  return (
    compareText(a.sortKey, b.sortKey) ||
    compareText(a.customer.id, b.customer.id)
  );
}

/** A workshop's customers in memory. The phone and the server search with this. */
export class CustomerIndex {
  private readonly tables = new SearchTables();

  get size(): number {
    return this.tables.size;
  }

  /** How many distinct words it holds. */
  get wordCount(): number {
    const { names, motorcycles } = this.tables;
    return names.words.length + motorcycles.vocabulary.words.length;
  }

  /** Adds a customer, or replaces the one with that id. */
  put(customer: Customer): void {
    this.tables.remove(customer.id);
    this.tables.add(customer);
  }

  remove(id: string): void {
    this.tables.remove(id);
  }

  get(id: string): Customer | undefined {
    return this.tables.get(id)?.customer;
  }

  /** Everyone, in no particular order. */
  customers(): Customer[] {
    return this.tables.entries
      .filter(entry => entry !== undefined)
      .map(({ customer }) => customer);
  }

  alphabetical(
    limit: number,
    after?: NameCursor,
    only?: CustomerTest,
  ): Customer[] {
    const first = new Shortlist(limit, compareNames);
    const afterKey = sortKeyOf(after?.name ?? '');
    const isPastCursor = ({ sortKey, customer }: Entry): boolean =>
      !after ||
      sortKey > afterKey ||
      (sortKey === afterKey && customer.id > after.id);
    for (const group of this.tables.groupsFrom(afterKey)) {
      for (const entry of group) {
        if (
          (!first.cutOff || entry.sortKey <= first.cutOff.sortKey) &&
          isPastCursor(entry) &&
          (!only || only(entry.customer))
        ) {
          first.add(entry);
        }
      }
      if (first.cutOff) {
        break;
      }
    }
    return first.items().map(({ customer }) => customer);
  }

  /** Those who last visited or were last registered. */
  recent(limit: number): Customer[] {
    const { entries } = this.tables;
    const latest = new Shortlist<RankedCustomer>(limit, compareRanks);
    for (let slot = entries.length - 1; slot >= 0; slot--) {
      const entry = entries[slot];
      if (entry && wouldPrecede(entry, 0, latest.cutOff)) {
        latest.add(ranked(entry, 0));
      }
    }
    return latest.items().map(({ customer }) => customer);
  }

  /** The best matches by name, phone, document, plate or motorcycle. */
  search(query: string, limit: number, after?: SearchRank): RankedCustomer[] {
    const { tables } = this;
    return findMatches(tables, readingsOf(query, tables.hasWord), {
      limit,
      after,
    });
  }

  /** The same, with the customers who are only similar. */
  answer(query: string, { limit, after, only }: Wanted): SearchAnswer {
    const { tables } = this;
    const readings = readingsOf(query, tables.hasWord);
    const matches = findMatches(tables, readings, {
      limit: Math.max(limit, FEW_MATCHES),
      after,
      only,
    });
    const isOther: CustomerTest = customer =>
      (!only || only(customer)) &&
      !matches.some(({ id }) => id === customer.id);
    return {
      matches: matches.slice(0, limit),
      similar:
        after || matches.length >= FEW_MATCHES
          ? []
          : findSimilar(tables, readings, isOther),
    };
  }
}
