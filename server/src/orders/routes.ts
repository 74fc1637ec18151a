import {
  assignmentSchema,
  idParamsSchema,
  itemsPageOf,
  newOrderSchema,
  orderEditSchema,
  orderQuerySchema,
  orderSchema,
  statusChangeSchema,
} from '@guaya/domain';
import { writeInWorkshop } from '../customers/context';
import type { App } from '../http/types';
import { createOnce, write } from '../http/writes';
import { listOrders } from './listing';
import { findOrder, getOrder } from './queries';
import { orderScopeOf } from './scope';
import { assignOrder, editOrder, moveOrder, openOrder } from './service';

export function ordersRoutes(app: App): void {
  app.get(
    '/orders',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'List orders. A mechanic gets those assigned to them',
        querystring: orderQuerySchema,
        response: { 200: itemsPageOf(orderSchema) },
      },
    },
    request => listOrders(app.db, orderScopeOf(request), request.query),
  );

  app.get(
    '/orders/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'One order, with its lines',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    request => getOrder(app.db, orderScopeOf(request), request.params.id),
  );

  app.post(
    '/orders',
    {
      config: { access: 'canCreateOrders' },
      schema: {
        summary: 'Open an order',
        body: newOrderSchema,
        response: { 201: orderSchema },
      },
    },
    async (request, reply) => {
      const scope = orderScopeOf(request);
      const mechanicId = scope.mechanicId ?? request.body.mechanicId;
      const order = await writeInWorkshop(request, context =>
        createOnce(context.db, {
          id: request.body.id,
          find: id => findOrder(context.db, scope, id),
          insert: id => openOrder(context, id, { ...request.body, mechanicId }),
        }),
      );
      return reply.code(201).send(order);
    },
  );

  app.put(
    '/orders/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Edit an open order. `lines` replaces all of its lines',
        params: idParamsSchema,
        body: orderEditSchema,
        response: { 200: orderSchema },
      },
    },
    request =>
      writeInWorkshop(request, context =>
        editOrder(
          context,
          orderScopeOf(request),
          request.params.id,
          request.body,
        ),
      ),
  );

  app.post(
    '/orders/:id/status',
    {
      config: { access: 'staff' },
      schema: {
        summary:
          'Move an order forward, deliver it or cancel it. A repeat changes nothing',
        params: idParamsSchema,
        body: statusChangeSchema,
        response: { 200: orderSchema },
      },
    },
    request => {
      const { params, body } = request;
      return writeInWorkshop(request, ({ db, now }) =>
        moveOrder(db, orderScopeOf(request), params.id, body, now),
      );
    },
  );

  app.put(
    '/orders/:id/mechanic',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Assign an open order to a mechanic, or to nobody',
        params: idParamsSchema,
        body: assignmentSchema,
        response: { 200: orderSchema },
      },
    },
    request => {
      const { params, body } = request;
      return write(request, db =>
        assignOrder(db, orderScopeOf(request), params.id, body.mechanicId),
      );
    },
  );
}
