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
import { getCustomer, workshopContextOf, writeInWorkshop } from './context';
import { eraseCustomer } from './erasure';
import { ownerLinkRoutes, workshopLinkRoutes } from './linkRoutes';
import { mergeCustomers } from './merging';
import { customerMotorcycleRoutes } from './motorcycleRoutes';
import { findCustomer, getConsent } from './queries';
import { editCustomer, registerCustomer } from './registration';

export function customersRoutes(app: App): void {
  customerMotorcycleRoutes(app);
  ownerLinkRoutes(app);
  workshopLinkRoutes(app);

  app.post(
    '/customers',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Register a customer with their motorcycles',
        body: newCustomerSchema,
        response: { 201: customerAnswerSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const customer = await writeInWorkshop(request, context =>
        createOnce(context.db, {
          id: body.id,
          find: id => findCustomer(context.db, context.workshopId, id),
          insert: id => registerCustomer(context, caller.id, { ...body, id }),
        }),
      );
      return reply.code(201).send(customer);
    },
  );

  app.get(
    '/customers/:id',
    {
      config: { access: 'book' },
      schema: {
        summary: 'A customer with their motorcycles',
        params: idParamsSchema,
        response: { 200: customerAnswerSchema },
      },
    },
    request => getCustomer(workshopContextOf(request), request.params.id),
  );

  app.get(
    '/customers/:id/consent',
    {
      config: { access: 'book' },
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
      config: { access: 'book' },
      schema: {
        summary: 'Edit a customer',
        params: idParamsSchema,
        body: customerEditSchema,
        response: { 200: customerAnswerSchema },
      },
    },
    request =>
      writeInWorkshop(request, async context => {
        const { params, body } = request;
        await editCustomer(context, params.id, body);
        return getCustomer(context, params.id);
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
      writeInWorkshop(request, async context => {
        await mergeCustomers(context, request.params.id, request.body);
        return getCustomer(context, request.params.id);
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
      await writeInWorkshop(request, context =>
        eraseCustomer(context, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}
