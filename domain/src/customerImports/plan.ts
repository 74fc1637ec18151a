import isEqual from 'fast-deep-equal';
import { formatPhone } from '../common/phones';
import { documentKey } from '../customers/documents';
import { hasPhoneOrPlate, phonesOf, type Customer } from '../customers/records';
import { excerptOf } from '../imports/cells';
import { completed, linesOf, missingNotes, onlyNamed } from './completing';
import { DraftBook, type Draft } from './DraftBook';
import { groupByPerson, identityKeys, nameKey } from './people';
import { customerOfRow, platesOf, type ImportedCustomer } from './records';
import type { CustomerRow } from './schemas';

const MOST_NAMESAKES_TRIED = 10;

/** Something in a person's rows that their record will not have. */
export interface PlanWarning {
  cause: 'plateTaken' | 'otherName' | 'noRoom';
  text: string;
  /** Who has the plate. */
  holder?: string;
}

export interface PlannedCustomer extends Draft {
  /** `skipped` is someone with no phone, whose every plate is another's. */
  outcome: 'created' | 'updated' | 'unchanged' | 'skipped';
  /** Where their rows are in the list, from 0. */
  places: number[];
  warnings: PlanWarning[];
}

interface Row {
  place: number;
  customer: ImportedCustomer;
  keys: string[];
}

/** The row that says whose a plate is, and the highest mileage that any row gives it. */
interface Claim {
  row: Row;
  currentKm: number | null;
}

function documentIn(rows: Row[]): string | null {
  const documented = rows.find(({ customer }) => customer.nationalId);
  return documented ? documentKey(documented.customer) : null;
}

/** In a log of visits, the latest knows the present phone, mileage and owner. */
function latestFirst({ customer: a }: Row, { customer: b }: Row): number {
  const [first, second] = [a.lastVisitAt ?? '', b.lastVisitAt ?? ''];
  return Number(second > first) - Number(second < first);
}

function claimsByPlate(rows: Row[]): Map<string, Claim> {
  const claims = new Map<string, Claim>();
  for (const row of rows) {
    for (const { plate, currentKm } of row.customer.motorcycles) {
      const claim = claims.get(plate) ?? { row, currentKm };
      if (currentKm !== null) {
        claim.currentKm = Math.max(claim.currentKm ?? 0, currentKm);
      }
      claims.set(plate, claim);
    }
  }
  return claims;
}

function warningsOf(
  draft: Draft,
  theirRows: Row[],
  book: DraftBook,
): PlanWarning[] {
  const { after } = draft;
  const keptLines = linesOf(after.notes);
  return theirRows.flatMap(({ customer }) => {
    const warnings: PlanWarning[] = [];
    if (
      customer.name !== after.name &&
      nameKey(customer.name) !== nameKey(after.name)
    ) {
      warnings.push({ cause: 'otherName', text: customer.name });
    }
    for (const plate of platesOf(customer)) {
      const holder = book.holderOf(plate);
      if (holder && holder !== draft) {
        warnings.push({
          cause: 'plateTaken',
          text: plate,
          holder: holder.after.name,
        });
      }
    }
    const leftOver = excerptOf(
      ...platesOf(customer).filter(plate => !book.holderOf(plate)),
      ...phonesOf(customer)
        .filter(phone => !phonesOf(after).includes(phone))
        .map(formatPhone),
      missingNotes(keptLines, customer.notes),
    );
    if (leftOver) {
      warnings.push({ cause: 'noRoom', text: leftOver });
    }
    return warnings;
  });
}

function outcomeOf({ before, after }: Draft): PlannedCustomer['outcome'] {
  if (before) {
    return isEqual(before, after) ? 'unchanged' : 'updated';
  }
  return hasPhoneOrPlate(after) ? 'created' : 'skipped';
}

/**
 * What importing the rows does to a book, person by person. The phone runs it
 * for the preview, and the server runs it again to save.
 */
export function planCustomerImport(
  customerRows: CustomerRow[],
  known: Customer[],
): PlannedCustomer[] {
  const rows = customerRows
    .map(customerOfRow)
    .map((customer, place) => ({
      place,
      customer,
      keys: identityKeys(customer),
    }))
    .sort((a, b) => latestFirst(a, b) || a.place - b.place);
  const claims = claimsByPlate(rows);
  const book = new DraftBook(known);
  const rowsByDraft = new Map<Draft, Row[]>();

  function withRows(draft: Draft, theirRows: Row[]): ImportedCustomer {
    const theirs = new Set<Row | undefined>(theirRows);
    const read = theirRows.map(({ customer }) => {
      const motorcycles = customer.motorcycles.flatMap(motorcycle => {
        const holder = book.holderOf(motorcycle.plate);
        const claim = claims.get(motorcycle.plate);
        const isTheirs = holder ? holder === draft : theirs.has(claim?.row);
        return isTheirs
          ? { ...motorcycle, currentKm: claim?.currentKm ?? null }
          : [];
      });
      return { ...customer, motorcycles };
    });
    return completed(draft.after, read);
  }

  function addPerson(theirRows: Row[]): void {
    const [first, ...namesakes] = book.candidates(
      documentIn(theirRows),
      theirRows.flatMap(row => row.keys),
    );
    // A namesake who has it all already is the one whom an earlier import chose.
    const chosenBefore = namesakes
      .slice(0, MOST_NAMESAKES_TRIED)
      .find(other => isEqual(other.after, withRows(other, theirRows)));
    const draft = chosenBefore ??
      first ?? {
        before: null,
        after: onlyNamed(theirRows[0]?.customer.name ?? ''),
      };
    draft.after = withRows(draft, theirRows);
    book.put(draft);
    rowsByDraft.set(draft, [...(rowsByDraft.get(draft) ?? []), ...theirRows]);
  }

  // Those with a document go first, so that the others can find them by name.
  const people = groupByPerson(rows);
  people.filter(documentIn).forEach(addPerson);
  people.filter(theirRows => !documentIn(theirRows)).forEach(addPerson);

  return [...rowsByDraft].map(([draft, theirRows]) => ({
    outcome: outcomeOf(draft),
    before: draft.before,
    after: draft.after,
    places: theirRows.map(row => row.place).sort((a, b) => a - b),
    warnings: warningsOf(draft, theirRows, book),
  }));
}
