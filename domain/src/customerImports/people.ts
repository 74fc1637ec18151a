import { foldText } from '../common/text';
import { documentKey } from '../customers/documents';
import { phonesOf } from '../customers/records';
import { platesOf, type ImportedCustomer } from './records';

interface Person {
  document: string | null;
  /** Set once a later row has shown that these are someone else's rows. */
  sameAs?: Person;
}

/** The same however it is cased or accented, and with the surnames first or last. */
export function nameKey(name: string): string {
  return foldText(name)
    .split(/[\s.,]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

/** Records are one person when they share one of these. The surest comes first. */
export function identityKeys(customer: ImportedCustomer): string[] {
  const name = nameKey(customer.name);
  const document = documentKey(customer);
  const named = [...platesOf(customer), ...phonesOf(customer)].map(
    value => `${name}\n${value}`,
  );
  return document ? [document, ...named] : named;
}

/** A father and a son may share a name and a phone, but not a document. */
function documentsDiffer(one: string | null, other: string | null): boolean {
  return one !== null && other !== null && one !== other;
}

function resolved(person: Person): Person {
  let found = person;
  while (found.sameAs) {
    // Skipping a link on the way keeps long chains from being walked again.
    found.sameAs = found.sameAs.sameAs ?? found.sameAs;
    found = found.sameAs;
  }
  return found;
}

/** Gathers the rows of each person, in the file's order. */
export function groupByPerson<
  Row extends { customer: ImportedCustomer; keys: string[] },
>(rows: Row[]): Row[][] {
  const firstWith = new Map<string, Person>();

  function personOf({ customer, keys }: Row): Person {
    const person: Person = { document: documentKey(customer) };
    for (const key of keys) {
      const earlier = resolved(firstWith.get(key) ?? person);
      firstWith.set(key, earlier);
      if (
        earlier !== person &&
        !documentsDiffer(earlier.document, person.document)
      ) {
        person.document ??= earlier.document;
        earlier.sameAs = person;
      }
    }
    return person;
  }

  const identified = rows.map(row => ({ row, person: personOf(row) }));
  const groups = new Map<Person, Row[]>();
  for (const { row, person } of identified) {
    const group = groups.get(resolved(person)) ?? [];
    group.push(row);
    groups.set(resolved(person), group);
  }
  return [...groups.values()];
}
