import { foldText } from '../common';
import type { Customer } from '../customers';
import { CodeList } from './CodeList';
import { CODE_KINDS, codesOf, type CodeKind } from './codes';
import { DescriptionList } from './descriptions';
import { Vocabulary, type Word } from './Vocabulary';
import { wordsOf } from './words';

/** A word of a name, with the slots of those who have it. */
export type NameWord = Word<number>;

/** A customer, made ready for matching. */
export interface Entry {
  customer: Customer;
  words: NameWord[];
  sortKey: string;
  /** Their last visit or their registration, in milliseconds. */
  seenAt: number;
}

/** Sorts as Spanish does, with Ñ between N and O. Hermes cannot be trusted to collate. */
export function sortKeyOf(name: string): string {
  return foldText(name.replace(/ñ|n\u0303/gi, 'n~'));
}

/** What a search looks things up in. Each customer has a slot: their place in `entries`. */
export class SearchTables {
  readonly entries: (Entry | undefined)[] = [];
  readonly names = new Vocabulary<number>();
  readonly motorcycles = new DescriptionList();
  readonly codes: Record<CodeKind, CodeList> = {
    phone: new CodeList(),
    document: new CodeList(),
    plate: new CodeList(),
  };
  private readonly byInitial = new Map<string, Entry[]>();
  private readonly slotsById = new Map<string, number>();
  private readonly freeSlots: number[] = [];

  get size(): number {
    return this.slotsById.size;
  }

  readonly hasWord = (text: string): boolean =>
    this.names.has(text) || this.motorcycles.vocabulary.has(text);

  slots(): number[] {
    return Array.from(this.slotsById.values());
  }

  get(id: string): Entry | undefined {
    return this.entries[this.slotsById.get(id) ?? -1];
  }

  /** Entries grouped by their sort key's first letter, from that of `sortKey` on. */
  groupsFrom(sortKey: string): Entry[][] {
    return Array.from(this.byInitial.keys())
      .filter(initial => initial >= sortKey.charAt(0))
      .sort()
      .map(initial => this.groupOf(initial));
  }

  add(customer: Customer): void {
    const slot = this.freeSlots.pop() ?? this.entries.length;
    const entry = {
      customer,
      words: wordsOf(customer.name).map(word => this.names.add(word, slot)),
      sortKey: sortKeyOf(customer.name),
      seenAt: Date.parse(customer.lastVisitAt ?? customer.createdAt),
    };
    this.slotsById.set(customer.id, slot);
    this.entries[slot] = entry;
    this.groupOf(entry.sortKey).push(entry);
    customer.motorcycles.forEach(motorcycle =>
      this.motorcycles.add(motorcycle, slot),
    );
    const codes = codesOf(customer);
    for (const kind of CODE_KINDS) {
      codes[kind].forEach(code => this.codes[kind].add(code, slot));
    }
  }

  remove(id: string): void {
    const slot = this.slotsById.get(id);
    if (slot === undefined) {
      return;
    }
    const entry = this.entries[slot] as Entry;
    const { words, customer, sortKey } = entry;
    const group = this.groupOf(sortKey);
    group.splice(group.indexOf(entry), 1);
    words.forEach(word => this.names.remove(word, slot));
    customer.motorcycles.forEach(motorcycle =>
      this.motorcycles.remove(motorcycle, slot),
    );
    CODE_KINDS.forEach(kind => this.codes[kind].remove(slot));
    this.entries[slot] = undefined;
    this.slotsById.delete(id);
    this.freeSlots.push(slot);
  }

  private groupOf(sortKey: string): Entry[] {
    const initial = sortKey.charAt(0);
    const group = this.byInitial.get(initial) ?? [];
    this.byInitial.set(initial, group);
    return group;
  }
}
