import type { NewCustomer, NewCustomerMotorcycle } from '@guaya/domain';
import { Refusal } from '../http/refusal';
import type { Book } from './book';
import { linkByClaim } from './linking';
import {
  findDocumentHolder,
  findPlateHolder,
  insertCustomer,
  insertCustomerMotorcycle,
  transferMotorcycle,
  type PlateHolder,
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

/** Refuses a plate that a motorcycle other than `motorcycleId` has. */
export async function checkPlate(
  { db, workshopId }: Book,
  plate: string,
  motorcycleId: string | null,
  field: string = 'plate',
): Promise<PlateHolder | undefined> {
  const holder = await findPlateHolder(db, workshopId, plate);
  if (holder && holder.motorcycleId !== motorcycleId) {
    throw Refusal.ofField(409, field, 'plateInBook', holder);
  }
  return holder;
}

/** Gives a customer a new motorcycle, or the one that it `takesOverId`, as it is. */
export async function addMotorcycle(
  book: Book,
  customerId: string,
  motorcycle: NewCustomerMotorcycle,
  plateField?: string,
): Promise<void> {
  const { db, workshopId } = book;
  const { plate, takesOverId, claimId } = motorcycle;
  const holder = await checkPlate(book, plate, takesOverId, plateField);
  if (holder) {
    await transferMotorcycle(db, workshopId, holder.motorcycleId, customerId);
  }
  const id =
    holder?.motorcycleId ??
    (await insertCustomerMotorcycle(db, workshopId, customerId, motorcycle));
  if (claimId) {
    await linkByClaim(book, { id, plate }, claimId);
  }
}

export async function registerCustomer(
  book: Book,
  recordedBy: string,
  customer: NewCustomer & { id: string },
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
