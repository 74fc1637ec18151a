import {
  readDocument,
  takenOver,
  type Customer,
  type CustomerEdit,
  type CustomerMotorcycle,
  type CustomerRegistration,
  type FleetPlace,
  type IdentityDocument,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { Refusal } from '../http/refusal';
import { checkVersion, createOnce } from '../http/writes';
import { customerIn, motorcycleIn, type Book } from './book';
import { linkByClaim } from './linking';
import {
  findDocumentHolder,
  findPlateHolder,
  insertCustomer,
  insertCustomerMotorcycle,
  transferMotorcycle,
  updateCustomer,
  updateCustomerMotorcycle,
} from './queries';

/** Refuses a document that a customer other than `customerId` has. */
export async function checkDocument(
  { db, workshopId }: Book,
  nationalId: string | null,
  customerId: string,
): Promise<void> {
  const holder = await findDocumentHolder(db, workshopId, nationalId);
  if (holder && holder.customerId !== customerId) {
    throw Refusal.ofField(409, 'nationalId', 'documentTaken', holder);
  }
}

/** Refuses a plate that is in the book anywhere but at `allowed`, and says where it is. */
export async function checkPlate(
  { db, workshopId }: Book,
  plate: string,
  allowed: FleetPlace | null,
  field: string = 'plate',
): Promise<FleetPlace | undefined> {
  const holder = await findPlateHolder(db, workshopId, plate);
  const isAllowed =
    holder?.motorcycleId === allowed?.motorcycleId &&
    holder?.customerId === allowed?.customerId;
  if (holder && !isAllowed) {
    throw Refusal.ofField(409, field, 'plateInBook', holder);
  }
  return holder;
}

async function takeOver(
  book: Book,
  buyerId: string,
  motorcycleId: string,
  typed: NewCustomerMotorcycle,
): Promise<string> {
  const { db, workshopId } = book;
  await transferMotorcycle(db, workshopId, motorcycleId, buyerId);
  const known = await motorcycleIn(book, { id: buyerId, motorcycleId });
  await updateCustomerMotorcycle(
    db,
    workshopId,
    motorcycleId,
    takenOver(known, typed),
  );
  return motorcycleId;
}

async function addMotorcycle(
  book: Book,
  customerId: string,
  motorcycle: NewCustomerMotorcycle,
  plateField?: string,
): Promise<void> {
  const { db, workshopId } = book;
  const { plate, takesOver, claimId } = motorcycle;
  const sold = await checkPlate(book, plate, takesOver, plateField);
  const id = sold
    ? await takeOver(book, customerId, sold.motorcycleId, motorcycle)
    : await insertCustomerMotorcycle(db, workshopId, customerId, motorcycle);
  if (claimId) {
    await linkByClaim(book, { id, plate }, claimId);
  }
}

export function addMotorcycleOnce(
  book: Book,
  customerId: string,
  added: NewCustomerMotorcycle,
): Promise<CustomerMotorcycle> {
  // A motorcycle that is taken over keeps the id it had.
  const isTakenOver = ({ id, plate }: CustomerMotorcycle): boolean =>
    id === added.takesOver?.motorcycleId && plate === added.plate;
  return createOnce(book.db, {
    id: added.id,
    async find(id) {
      const { motorcycles } = await customerIn(book, customerId);
      return motorcycles.find(
        theirs => theirs.id === id || isTakenOver(theirs),
      );
    },
    insert: id => addMotorcycle(book, customerId, { ...added, id }),
  });
}

export async function registerCustomer(
  book: Book,
  recordedBy: string,
  customer: CustomerRegistration & { id: string },
): Promise<void> {
  await checkDocument(book, customer.nationalId, customer.id);
  await insertCustomer(book.db, book.workshopId, recordedBy, customer);
  for (const [index, motorcycle] of customer.motorcycles.entries()) {
    await addMotorcycle(
      book,
      customer.id,
      motorcycle,
      `motorcycles.${index}.plate`,
    );
  }
}

function editedDocument(
  customer: Customer,
  edit: CustomerEdit,
): IdentityDocument {
  const { documentType, nationalId } = { ...customer, ...edit };
  if (
    documentType === customer.documentType &&
    nationalId === customer.nationalId
  ) {
    return { documentType, nationalId };
  }
  const { fault, ...document } = readDocument({ documentType, nationalId });
  if (fault) {
    throw new Refusal(400, 'malformed', { fields: { nationalId: fault } });
  }
  return document;
}

export async function editCustomer(
  book: Book,
  id: string,
  edit: CustomerEdit,
): Promise<void> {
  const customer = await customerIn(book, id);
  checkVersion(customer, edit.version);
  const fields = { ...customer, ...edit, ...editedDocument(customer, edit) };
  await checkDocument(book, fields.nationalId, id);
  await updateCustomer(book.db, book.workshopId, id, fields);
}
