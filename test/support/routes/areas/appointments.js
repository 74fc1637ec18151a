import * as the from '../records';
import { picked, toWorkshop } from '../bodies';
import {
  AGENDA,
  ANY_SIDE,
  BOTH_SIDES,
  ofAnyWorkshop,
  OWNER,
  route,
} from '../route';
import { at } from '../values';

const visit = { start: at('17:00'), reason: 'Frenos' };

// prettier-ignore
export const appointmentsRows = [
  route('GET /workshop/stranded', ofAnyWorkshop(AGENDA)),
  route('GET /appointments', ANY_SIDE),
  route('GET /appointments?customerId=:id', ofAnyWorkshop(AGENDA), async id => ({ ids: [await id(the.customer)] })),
  route('GET /appointments/:id', BOTH_SIDES, async id => ({ ids: [await id(the.request)] })),
  route('POST /appointments', OWNER, async id => ({ body: { ...await toWorkshop(id), ...visit } })),
  route('GET /agenda?from=2027-02-01', ofAnyWorkshop(AGENDA)),
  route('GET /agenda/week?from=2027-02-01', ofAnyWorkshop(AGENDA)),
  route('POST /agenda/blocks', ofAnyWorkshop(AGENDA), () => ({ body: { day: '2027-02-04', from: '09:00', to: '10:00', note: 'Reunión' } })),
  route('DELETE /agenda/blocks/:id', AGENDA, async id => ({ ids: [await id(the.blockedHours)] })),
  route('POST /agenda', AGENDA, async id => ({ body: { ...await picked(id), ...visit } })),
  route('POST /appointments/:id/confirm', AGENDA, async id => ({ ids: [await id(the.request)] })),
  route('POST /appointments/:id/decline', AGENDA, async id => ({ ids: [await id(the.request)], body: { reason: 'Sin cupo' } })),
  route('POST /appointments/:id/reschedule', BOTH_SIDES, async id => ({ ids: [await id(the.request)], body: { start: at('17:00') } })),
  route('POST /appointments/:id/cancel', BOTH_SIDES, async id => ({ ids: [await id(the.request)], body: { reason: 'No puedo' } })),
  route('POST /appointments/:id/withdraw', AGENDA, async id => ({ ids: [await id(the.proposal)], body: { start: at('16:00') } })),
  route('POST /appointments/:id/accept', OWNER, async id => ({ ids: [await id(the.proposal)], body: { start: at('16:00') } })),
  route('POST /appointments/:id/turn-down', OWNER, async id => ({ ids: [await id(the.proposal)], body: { start: at('16:00') } })),
  route('POST /appointments/:id/done', AGENDA, async id => ({ ids: [await id(the.pastAppointment)] })),
  route('POST /appointments/:id/no-show', AGENDA, async id => ({ ids: [await id(the.pastAppointment)] })),
  route('POST /appointments/:id/reopen', AGENDA, async id => ({ ids: [await id(the.doneAppointment)] })),
  route('POST /appointments/:id/reminded', AGENDA, async id => ({ ids: [await id(the.pastAppointment)], body: { start: at('09:00') } })),
  route('POST /appointments/:id/file', AGENDA, async id => ({ ids: [await id(the.unfiled)], body: { customerId: await id(the.secondCustomer) } })),
  route('POST /inquiries/:id/appointments', AGENDA, async id => ({ ids: [await id(the.inquiry)], body: visit })),
];
