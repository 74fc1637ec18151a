import type { Customer } from '../customers';
import type { SearchRank } from './schemas';
import type { Entry } from './SearchTables';

export interface RankedCustomer extends SearchRank {
  customer: Customer;
}

export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The closest match first, and among equals whoever came last. */
export function compareRanks(a: SearchRank, b: SearchRank): number {
  return a.cost - b.cost || b.seenAt - a.seenAt || compareText(a.id, b.id);
}

export function ranked(
  { customer, seenAt }: Entry,
  cost: number,
): RankedCustomer {
  return { cost, seenAt, id: customer.id, customer };
}

/** As `compareRanks`, without making a rank for each of the thousands who come too late. */
export function wouldPrecede(
  entry: Entry,
  cost: number,
  rank: SearchRank | undefined,
): boolean {
  if (!rank || cost !== rank.cost) {
    return !rank || cost < rank.cost;
  }
  return entry.seenAt === rank.seenAt
    ? entry.customer.id < rank.id
    : entry.seenAt > rank.seenAt;
}

/** Keeps the first few of many items, without sorting the rest. */
export class Shortlist<Item> {
  /** Once there are enough, whatever comes after this one need not be added. */
  cutOff: Item | undefined;
  private kept: Item[] = [];

  constructor(
    private readonly count: number,
    private readonly compare: (a: Item, b: Item) => number,
  ) {}

  add(item: Item): void {
    this.kept.push(item);
    if (this.kept.length >= (this.cutOff ? 2 : 1) * this.count) {
      this.kept = this.items();
      this.cutOff = this.kept.at(-1);
    }
  }

  items(): Item[] {
    return this.kept.sort(this.compare).slice(0, this.count);
  }
}
