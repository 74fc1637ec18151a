import {
  applyEdit,
  customerMotorcycleFieldsSchema,
  customerMotorcycleRefSchema,
  customerMotorcycleSchema,
  formatMileage,
  idSchema,
  newCustomerMotorcycleSchema,
  takenOver,
  type Customer,
  type CustomerMotorcycle,
  type CustomerMotorcycleFields,
  type CustomerMotorcycleRef,
  type NewCustomerMotorcycle,
} from '@guaya/domain';
import { ApiError } from '@services/ApiError';
import {
  customerCalls,
  customerMotorcycleCalls,
} from '@services/customers.service';
import { z } from 'zod';
import { defineCommand } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  type DetailsByField,
  type Formatters,
} from '../details';
import { updating } from '../records';

export type AddedMotorcycle = NewCustomerMotorcycle & { id: string };

export const addedMotorcycleSchema = newCustomerMotorcycleSchema.required({
  id: true,
});

export function customerMotorcycleDetails({
  t,
}: Formatters): DetailsByField<CustomerMotorcycleFields> {
  return {
    plate: labelled(t('customers.fields.plate')),
    brand: labelled(t('customers.fields.brand')),
    model: labelled(t('customers.fields.model')),
    year: labelled(t('customers.fields.year')),
    color: labelled(t('customers.fields.color')),
    currentKm: labelled(t('customers.fields.km'), formatMileage),
  };
}

/** One that is taken over keeps the id it had. */
export function idOnceAdded({ id, takesOver }: AddedMotorcycle): string {
  return takesOver?.motorcycleId ?? id;
}

function expectedMotorcycle(
  added: AddedMotorcycle,
  known: CustomerMotorcycle | undefined,
): CustomerMotorcycle {
  return customerMotorcycleSchema.parse({
    ...(known
      ? takenOver(known, added)
      : { ...added, nfcTagId: null, orderStatus: null, version: 1 }),
    id: idOnceAdded(added),
    linked: added.claimId !== null,
  });
}

/** Gives a customer the motorcycle, and takes it from its seller. */
export function withMotorcycleAdded(
  customers: Customer[],
  customerId: string,
  added: AddedMotorcycle,
): Customer[] {
  const isIt = ({ id }: CustomerMotorcycle): boolean =>
    id === idOnceAdded(added);
  const buyer = customers.find(({ id }) => id === customerId);
  const holder = customers.find(({ motorcycles }) => motorcycles.some(isIt));
  if (!buyer || buyer === holder) {
    return customers;
  }
  const motorcycle = expectedMotorcycle(added, holder?.motorcycles.find(isIt));
  return customers.map(customer => ({
    ...customer,
    motorcycles:
      customer === buyer
        ? [...customer.motorcycles, motorcycle]
        : customer.motorcycles.filter(other => !isIt(other)),
  }));
}

export function updatingCustomerMotorcycle(
  { customerId, motorcycleId }: CustomerMotorcycleRef,
  update: (motorcycle: CustomerMotorcycle) => CustomerMotorcycle,
): (customers: Customer[]) => Customer[] {
  return updating(customerId, customer => ({
    ...customer,
    motorcycles: updating(motorcycleId, update)(customer.motorcycles),
  }));
}

export const customerMotorcycleCommands = {
  addCustomerMotorcycle: defineCommand({
    schema: z.object({
      customerId: idSchema,
      motorcycle: addedMotorcycleSchema,
    }),
    request: ({ customerId, motorcycle }) =>
      customerMotorcycleCalls.add(customerId, motorcycle),
    ids: ({ customerId, motorcycle }) => ({
      creates: [idOnceAdded(motorcycle)],
      changes: [customerId, motorcycle.takesOver?.customerId],
      needs: [motorcycle.takesOver?.motorcycleId],
    }),
    pending: ({ customerId, motorcycle }) => ({
      customers: customers =>
        withMotorcycleAdded(customers, customerId, motorcycle),
    }),
    details: ({ motorcycle }, formatters) =>
      detailsOf(customerMotorcycleDetails(formatters), motorcycle),
    form: ({ customerId }) => ['AddCustomerMotorcycle', { customerId }],
  }),

  editCustomerMotorcycle: defineEdit({
    target: customerMotorcycleRefSchema,
    fields: customerMotorcycleFieldsSchema,
    async current({ customerId, motorcycleId }, read) {
      const { motorcycles } = await read(customerCalls.one(customerId));
      const motorcycle = motorcycles.find(({ id }) => id === motorcycleId);
      if (!motorcycle) {
        throw new ApiError({ code: 'notFound' }, 404);
      }
      return motorcycle;
    },
    request: customerMotorcycleCalls.edit,
    ids: ({ customerId, motorcycleId }) => ({
      changes: [customerId, motorcycleId],
    }),
    pending: (target, edit) => ({
      customers: updatingCustomerMotorcycle(target, motorcycle =>
        applyEdit(motorcycle, edit),
      ),
      orders: orders =>
        orders.map(order =>
          order.motorcycleId === target.motorcycleId
            ? applyEdit(order, edit)
            : order,
        ),
    }),
    details: customerMotorcycleDetails,
    form: target => ['EditCustomerMotorcycle', target],
  }),
};
