import {
  appointmentCancelSchema,
  appointmentDeclineSchema,
  appointmentDetailSchema,
  customerChoiceSchema,
  idParamsSchema,
  rescheduleSchema,
  seenTimeSchema,
  type Access,
} from '@guaya/domain';
import type { z } from 'zod';
import type { App } from '../http/types';
import { viewerOf } from '../http/viewer';
import { write } from '../http/writes';
import { addOwnerToBookAs } from './customerMatching';
import {
  cancel,
  confirm,
  decideOn,
  decline,
  finish,
  markNoShow,
  reopen,
  type DecisionContext,
} from './decisions';
import {
  acceptProposal,
  reschedule,
  turnDownProposal,
  withdrawProposal,
} from './proposals';
import { setReminded } from './queries';

const BOTH_SIDES: Access[] = ['owner', 'canManageAppointments'];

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
    body: seenTimeSchema.partial(),
    decide: confirm,
  });
  add('decline', {
    summary: 'Decline a request, with a reason',
    access: 'canManageAppointments',
    body: appointmentDeclineSchema,
    decide: decline,
  });
  add('reschedule', {
    summary:
      'Propose another time or edit the reason. The workshop may set a time agreed by phone',
    access: BOTH_SIDES,
    body: rescheduleSchema,
    decide: reschedule,
  });
  add('withdraw', {
    summary: 'Withdraw a time that the caller proposed',
    access: BOTH_SIDES,
    body: seenTimeSchema,
    decide: withdrawProposal,
  });
  add('accept', {
    summary: 'Accept the time that the other side proposed',
    access: BOTH_SIDES,
    body: seenTimeSchema,
    decide: acceptProposal,
  });
  add('turn-down', {
    summary: 'Turn down the time that the other side proposed',
    access: BOTH_SIDES,
    body: seenTimeSchema,
    decide: turnDownProposal,
  });
  add('cancel', {
    summary: 'Cancel a request or an appointment',
    access: BOTH_SIDES,
    body: appointmentCancelSchema,
    decide: cancel,
  });
  add('done', {
    summary: 'Note that the customer has come, also early or after a no-show',
    access: 'canManageAppointments',
    decide: finish,
  });
  add('no-show', {
    summary: 'Cancel an appointment because nobody came',
    access: 'canManageAppointments',
    decide: markNoShow,
  });
  add('reopen', {
    summary: 'Undo "done" or "no-show"',
    access: 'canManageAppointments',
    decide: reopen,
  });
  add('reminded', {
    summary: 'Note that the customer was sent a reminder of this time',
    access: 'canManageAppointments',
    body: seenTimeSchema,
    decide: ({ db, appointment }, { start }) =>
      setReminded(db, appointment.id, start),
  });
  add('file', {
    summary: 'Say whether the owner is a customer with their plate or phone',
    access: 'canManageAppointments',
    body: customerChoiceSchema,
    decide: ({ db, appointment }, choice) =>
      addOwnerToBookAs(db, appointment, choice),
  });
}
