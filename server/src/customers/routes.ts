import {
  customerAnswerSchema,
  customerConsentSchema,
  customerEditSchema,
  customerMergeSchema,
  idParamsSchema,
  newCustomerSchema,
  noContentSchema,
} from '@guaya/domain';
import { workshopIdOf } from '../http/access';
import type { App } from '../http/types';
import { createOnce } from '../http/writes';
import { bookOf, customerIn, writeBook } from './book';
import { eraseCustomer } from './erasure';
import { fleetRoutes } from './fleetRoutes';
import { ownerLinkRoutes, workshopLinkRoutes } from './linkRoutes';
import { mergeCustomers } from './merging';
import { findCustomer, getConsent } from './queries';
import { editCustomer, registerCustomer } from './registration';

export function customersRoutes(app: App): void {
  fleetRoutes(app);
  ownerLinkRoutes(app);
  workshopLinkRoutes(app);

  app.post(
    '/customers',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Register a customer with their motorcycles',
        body: newCustomerSchema,
        response: { 201: customerAnswerSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const customer = await writeBook(request, book =>
        createOnce(book.db, {
          id: body.id,
          find: id => findCustomer(book.db, book.workshopId, id),
          insert: id => registerCustomer(book, caller.id, { ...body, id }),
        }),
      );
      return reply.code(201).send(customer);
    },
  );

  app.get(
    '/customers/:id',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'A customer with their motorcycles',
        params: idParamsSchema,
        response: { 200: customerAnswerSchema },
      },
    },
    request => customerIn(bookOf(request), request.params.id),
  );

  app.get(
    '/customers/:id/consent',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Who recorded a customer’s consent, and when',
        params: idParamsSchema,
        response: { 200: customerConsentSchema },
      },
    },
    request => getConsent(app.db, workshopIdOf(request), request.params.id),
  );

  app.put(
    '/customers/:id',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Edit a customer',
        params: idParamsSchema,
        body: customerEditSchema,
        response: { 200: customerAnswerSchema },
      },
    },
    request =>
      writeBook(request, async book => {
        const { params, body } = request;
        await editCustomer(book, params.id, body);
        return customerIn(book, params.id);
      }),
  );

  app.post(
    '/customers/:id/merge',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Merge a duplicate record into this customer',
        params: idParamsSchema,
        body: customerMergeSchema,
        response: { 200: customerAnswerSchema },
      },
    },
    request =>
      writeBook(request, async book => {
        await mergeCustomers(book, request.params.id, request.body);
        return customerIn(book, request.params.id);
      }),
  );

  app.delete(
    '/customers/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Erase a customer’s personal data; order amounts stay',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeBook(request, book => eraseCustomer(book, request.params.id));
      return reply.code(204).send();
    },
  );
}
