import {
  appointmentCancelSchema,
  appointmentDeclineSchema,
  appointmentDetailSchema,
  customerChoiceSchema,
  idParamsSchema,
  proposalAnswerSchema,
  rescheduleSchema,
  type Access,
} from '@guaya/domain';
import type { z } from 'zod';
import type { App } from '../http/types';
import { viewerOf } from '../http/viewer';
import { write } from '../http/writes';
import { addOwnerToBookAs } from './customerMatching';
import {
  acceptProposal,
  cancel,
  confirm,
  decideOn,
  decline,
  finish,
  markNoShow,
  reschedule,
  turnDownProposal,
  withdrawProposal,
  type DecisionContext,
} from './decisions';

interface Decision<Body> {
  summary: string;
  access: Access | Access[];
  body?: z.ZodType<Body>;
  decide(context: DecisionContext, body: Body): Promise<void>;
}

/** Each is a `POST /appointments/:id/<name>` that answers with the appointment. */
export function decisionRoutes(app: App): void {
  function add<Body>(
    name: string,
    { access, decide, ...schema }: Decision<Body>,
  ): void {
    app.post(
      `/appointments/:id/${name}`,
      {
        config: { access },
        schema: {
          ...schema,
          params: idParamsSchema,
          response: { 200: appointmentDetailSchema },
        },
      },
      request =>
        write(request, db =>
          decideOn(db, viewerOf(request), request.params.id, context =>
            decide(context, request.body as Body),
          ),
        ),
    );
  }

  add('confirm', {
    summary: 'Confirm a request, and file its owner in the book',
    access: 'canManageAppointments',
    decide: confirm,
  });
  add('decline', {
    summary: 'Decline a request, with a reason',
    access: 'canManageAppointments',
    body: appointmentDeclineSchema,
    decide: decline,
  });
  add('reschedule', {
    summary: 'Propose another time, or set one that was agreed by phone',
    access: 'canManageAppointments',
    body: rescheduleSchema,
    decide: reschedule,
  });
  add('withdraw', {
    summary: 'Withdraw a proposed time',
    access: 'canManageAppointments',
    body: proposalAnswerSchema,
    decide: withdrawProposal,
  });
  add('accept', {
    summary: 'Accept a proposed time',
    access: 'owner',
    body: proposalAnswerSchema,
    decide: acceptProposal,
  });
  add('turn-down', {
    summary: 'Turn down a proposed time',
    access: 'owner',
    body: proposalAnswerSchema,
    decide: turnDownProposal,
  });
  add('cancel', {
    summary: 'Cancel a request or an appointment',
    access: ['owner', 'canManageAppointments'],
    body: appointmentCancelSchema,
    decide: cancel,
  });
  add('done', {
    summary: 'Mark an appointment as done',
    access: 'canManageAppointments',
    decide: finish,
  });
  add('no-show', {
    summary: 'Cancel an appointment because nobody came',
    access: 'canManageAppointments',
    decide: markNoShow,
  });
  add('file', {
    summary: 'Say whether the owner is a customer with their plate or phone',
    access: 'canManageAppointments',
    body: customerChoiceSchema,
    decide: ({ db, appointment }, choice) =>
      addOwnerToBookAs(db, appointment, choice),
  });
}
