import {
  applyEdit,
  customerFieldsSchema,
  customerSchema,
  formatPhone,
  idSchema,
  newCustomerSchema,
  type Customer,
  type CustomerFields,
  type CustomerRegistration,
  type Order,
} from '@guaya/domain';
import { customerCalls } from '@services/customers.service';
import type { z } from 'zod';
import { defineCommand } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  type DetailsByField,
  type Formatters,
} from '../details';
import { adding, updating } from '../records';
import {
  customerMotorcycleDetails,
  idOnceAdded,
  withMotorcycleAdded,
  type AddedMotorcycle,
} from './customerMotorcycles';

/** The phone makes every id, so that later changes can name them. */
export type QueuedRegistration = Omit<CustomerRegistration, 'motorcycles'> & {
  id: string;
  motorcycles: AddedMotorcycle[];
};

export const queuedRegistrationSchema = newCustomerSchema.refine(
  ({ id, motorcycles }) => id && motorcycles.every(motorcycle => motorcycle.id),
) as z.ZodType<QueuedRegistration>;

function customerDetails({ t }: Formatters): DetailsByField<CustomerFields> {
  return {
    name: labelled(t('customers.fields.name')),
    phone: labelled(t('customers.fields.phone'), formatPhone),
    otherPhones: labelled(t('customers.fields.otherPhones'), phones =>
      phones.map(formatPhone).join(', '),
    ),
    documentType: labelled(t('customers.fields.documentType'), type =>
      t(`customers.documentTypes.${type}`),
    ),
    nationalId: labelled(t('customers.fields.nationalId')),
    email: labelled(t('customers.fields.email')),
    address: labelled(t('customers.fields.address')),
    notes: labelled(t('customers.fields.notes')),
  };
}

/** The record that the server will make, before it adds the motorcycles. */
export function expectedCustomer(
  registration: QueuedRegistration,
  createdAt: string,
): Customer {
  return customerSchema.parse({
    ...registration,
    motorcycles: [],
    lastVisitAt: null,
    appointmentTimes: [],
    createdAt,
    version: 1,
  });
}

function withCustomerEdited(
  order: Order,
  changes: Partial<CustomerFields>,
): Order {
  const {
    name = order.customerName,
    phone = order.customerPhone,
    otherPhones = order.customerOtherPhones,
    address = order.customerAddress,
  } = changes;
  return {
    ...order,
    customerName: name,
    customerPhone: phone,
    customerOtherPhones: otherPhones,
    customerAddress: address,
  };
}

export const customerCommands = {
  registerCustomer: defineCommand({
    schema: queuedRegistrationSchema,
    request: registration => customerCalls.register(registration),
    ids: ({ id, motorcycles }) => ({
      creates: [id, ...motorcycles.map(idOnceAdded)],
      changes: motorcycles.map(({ takesOver }) => takesOver?.customerId),
      needs: motorcycles.map(({ takesOver }) => takesOver?.motorcycleId),
    }),
    pending: (registration, { savedAt }) => ({
      customers: customers =>
        registration.motorcycles.reduce(
          (all, motorcycle) =>
            withMotorcycleAdded(all, registration.id, motorcycle),
          adding(expectedCustomer(registration, savedAt))(customers),
        ),
    }),
    details: (registration, formatters) => [
      ...detailsOf(customerDetails(formatters), registration),
      ...registration.motorcycles.flatMap(motorcycle =>
        detailsOf(customerMotorcycleDetails(formatters), motorcycle),
      ),
    ],
    form: () => ['RegisterCustomer', {}],
  }),

  editCustomer: defineEdit({
    target: idSchema,
    fields: customerFieldsSchema,
    current: (id, read) => read(customerCalls.one(id)),
    request: customerCalls.edit,
    ids: id => ({ changes: [id] }),
    pending: (id, edit) => ({
      customers: updating(id, customer => applyEdit(customer, edit)),
      orders: orders =>
        orders.map(order =>
          order.customerId === id ? withCustomerEdited(order, edit.to) : order,
        ),
      appointments: appointments =>
        appointments.map(appointment =>
          appointment.customerId === id && appointment.person
            ? { ...appointment, person: applyEdit(appointment.person, edit) }
            : appointment,
        ),
    }),
    details: customerDetails,
    form: customerId => ['EditCustomer', { customerId }],
  }),
};
