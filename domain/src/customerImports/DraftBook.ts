import type { Customer } from '../customers/records';
import { identityKeys } from './people';
import { platesOf, type ImportedCustomer } from './records';

export interface Draft {
  /** Their record in the book, if they have one. */
  before: Customer | null;
  after: ImportedCustomer;
}

type DraftsByKey = Map<string, Set<Draft>>;

/** The book as it stands part of the way through an import. */
export class DraftBook {
  private readonly documented: DraftsByKey = new Map();
  private readonly undocumented: DraftsByKey = new Map();
  private readonly byPlate = new Map<string, Draft>();

  constructor(customers: Customer[]) {
    // In one order, so that the phone and the server choose alike among namesakes.
    for (const before of [...customers].sort((a, b) =>
      a.id < b.id ? -1 : 1,
    )) {
      this.put({ before, after: before });
    }
  }

  put(draft: Draft): void {
    const byKey = draft.after.nationalId ? this.documented : this.undocumented;
    for (const key of identityKeys(draft.after)) {
      byKey.set(key, (byKey.get(key) ?? new Set<Draft>()).add(draft));
    }
    platesOf(draft.after).forEach(plate => this.byPlate.set(plate, draft));
  }

  holderOf(plate: string): Draft | undefined {
    return this.byPlate.get(plate);
  }

  /** Those whom a person with this document and these identity keys may be. */
  candidates(document: string | null, keys: string[]): Draft[] {
    const found = (byKey: DraftsByKey, sought: string[]): Draft[] =>
      [...new Set(sought)].flatMap(key => [...(byKey.get(key) ?? [])]);

    const documented = found(this.documented, document ? [document] : keys);
    if (document && documented.length > 0) {
      return documented;
    }
    // Some have gained a document since they were put.
    const others = found(this.undocumented, keys).filter(
      ({ after }) => !after.nationalId,
    );
    return [...new Set([...documented, ...others])];
  }
}
