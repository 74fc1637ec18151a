import { foldText } from '../common';
import type { Customer } from '../customers';
import { compareText, countBefore } from './ordering';
import type { NameCursor } from './schemas';

/** Sorts as Spanish does, with Ñ between N and O. Hermes cannot be trusted to collate. */
function sortKeyOf({ name, id }: NameCursor): string {
  return `${foldText(name.normalize().replace(/ñ/gi, 'n~'))}\n${id}`;
}

/** Customers by name. It is sorted once, and stays so as they come and go. */
export class AlphabeticalList {
  private readonly customers: Customer[];

  constructor(customers: Customer[]) {
    this.customers = customers
      .map(customer => ({ customer, key: sortKeyOf(customer) }))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ customer }) => customer);
  }

  add(customer: Customer): void {
    this.customers.splice(this.countThrough(customer), 0, customer);
  }

  remove(customer: Customer): void {
    this.customers.splice(this.countThrough(customer) - 1, 1);
  }

  page(limit: number, after?: NameCursor): Customer[] {
    const start = after ? this.countThrough(after) : 0;
    return this.customers.slice(start, start + limit);
  }

  private countThrough(place: NameCursor): number {
    const key = sortKeyOf(place);
    return countBefore(this.customers, customer => sortKeyOf(customer) <= key);
  }
}
