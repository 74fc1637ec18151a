import {
  hasPhoneOrPlate,
  readDocument,
  takenOver,
  withTidyPhones,
  type Customer,
  type CustomerEdit,
  type CustomerMotorcycle,
  type CustomerMotorcycleRef,
  type CustomerRegistration,
  type IdentityDocument,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { HttpError } from '../http/HttpError';
import { checkVersion, createOnce } from '../http/writes';
import {
  getCustomer,
  getCustomerMotorcycle,
  type WorkshopContext,
} from './context';
import { linkByClaim } from './linking';
import {
  insertCustomerMotorcycle,
  transferMotorcycle,
  updateCustomerMotorcycle,
} from './motorcycleQueries';
import {
  findDocumentHolder,
  findPlateHolder,
  insertCustomer,
  updateCustomer,
} from './queries';

/** Refuses a document that a customer other than `customerId` has. */
export async function checkDocument(
  { db, workshopId }: WorkshopContext,
  document: IdentityDocument,
  customerId: string,
): Promise<void> {
  const holder = await findDocumentHolder(db, workshopId, document);
  if (holder && holder.customerId !== customerId) {
    throw HttpError.ofField(409, 'nationalId', 'documentTaken', holder);
  }
}

/** Refuses a plate that is in the book anywhere but at `allowed`, and says where it is. */
export async function checkPlate(
  { db, workshopId }: WorkshopContext,
  plate: string,
  allowed: CustomerMotorcycleRef | null,
  field: string = 'plate',
): Promise<CustomerMotorcycleRef | undefined> {
  const holder = await findPlateHolder(db, workshopId, plate);
  const isAllowed =
    holder?.motorcycleId === allowed?.motorcycleId &&
    holder?.customerId === allowed?.customerId;
  if (holder && !isAllowed) {
    throw HttpError.ofField(409, field, 'plateInBook', holder);
  }
  return holder;
}

async function takeOver(
  context: WorkshopContext,
  buyerId: string,
  motorcycleId: string,
  typed: NewCustomerMotorcycle,
): Promise<string> {
  const { db, workshopId } = context;
  await transferMotorcycle(db, workshopId, motorcycleId, buyerId);
  const known = await getCustomerMotorcycle(context, {
    id: buyerId,
    motorcycleId,
  });
  await updateCustomerMotorcycle(
    db,
    workshopId,
    motorcycleId,
    takenOver(known, typed),
  );
  return motorcycleId;
}

async function addMotorcycle(
  context: WorkshopContext,
  customerId: string,
  motorcycle: NewCustomerMotorcycle,
  plateField?: string,
): Promise<void> {
  const { db, workshopId } = context;
  const { plate, takesOver, claimId } = motorcycle;
  const sold = await checkPlate(context, plate, takesOver, plateField);
  const id = sold
    ? await takeOver(context, customerId, sold.motorcycleId, motorcycle)
    : await insertCustomerMotorcycle(db, workshopId, customerId, motorcycle);
  if (claimId) {
    await linkByClaim(
      context,
      { id, plate },
      { claimId, correctsPlate: false },
    );
  }
}

export function addMotorcycleOnce(
  context: WorkshopContext,
  customerId: string,
  added: NewCustomerMotorcycle,
): Promise<CustomerMotorcycle> {
  // A motorcycle that is taken over keeps the id it had.
  const isTakenOver = ({ id, plate }: CustomerMotorcycle): boolean =>
    id === added.takesOver?.motorcycleId && plate === added.plate;
  return createOnce(context.db, {
    id: added.id,
    async find(id) {
      const { motorcycles } = await getCustomer(context, customerId);
      return motorcycles.find(
        theirs => theirs.id === id || isTakenOver(theirs),
      );
    },
    insert: id => addMotorcycle(context, customerId, { ...added, id }),
  });
}

export async function registerCustomer(
  context: WorkshopContext,
  recordedBy: string,
  customer: CustomerRegistration & { id: string },
): Promise<void> {
  await checkDocument(context, customer, customer.id);
  await insertCustomer(context.db, context.workshopId, recordedBy, customer);
  for (const [index, motorcycle] of customer.motorcycles.entries()) {
    await addMotorcycle(
      context,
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
  const { error, ...document } = readDocument({ documentType, nationalId });
  if (error) {
    throw new HttpError(400, 'malformed', { fields: { nationalId: error } });
  }
  return document;
}

export async function editCustomer(
  context: WorkshopContext,
  id: string,
  edit: CustomerEdit,
): Promise<void> {
  const customer = await getCustomer(context, id);
  checkVersion(customer, edit.version);
  const fields = withTidyPhones({
    ...customer,
    ...edit,
    ...editedDocument(customer, edit),
  });
  // Selling their only motorcycle may have left them with neither already.
  if (hasPhoneOrPlate(customer) && !hasPhoneOrPlate(fields)) {
    throw HttpError.ofField(422, 'phone', 'phoneOrPlateMissing');
  }
  await checkDocument(context, fields, id);
  await updateCustomer(context.db, context.workshopId, id, fields);
}
