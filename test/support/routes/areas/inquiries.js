import * as the from '../records';
import { toWorkshop } from '../bodies';
import {
  AGENDA,
  ANY_SIDE,
  BOTH_SIDES,
  ofAnyWorkshop,
  OWNER,
  route,
} from '../route';

// prettier-ignore
export const inquiriesRows = [
  route('GET /inquiries', ANY_SIDE),
  route('POST /inquiries', OWNER, async id => ({ body: { ...await toWorkshop(id), message: 'Hola' } })),
  route('GET /inquiries/:id', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)] })),
  route('POST /inquiries/:id/messages', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)], body: { text: 'Hola' } })),
  route('POST /inquiries/:id/read', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)], body: { count: 1 } })),
  route('PUT /inquiries/:id/settled', AGENDA, async id => ({ ids: [await id(the.inquiry)], body: { settled: true, count: 1 } })),
  route('GET /saved-replies', ofAnyWorkshop(AGENDA)),
  route('PUT /saved-replies/:id', AGENDA, async id => ({ ids: [await id(the.savedReply)], body: { text: 'Con gusto' } })),
  route('DELETE /saved-replies/:id', AGENDA, async id => ({ ids: [await id(the.savedReply)] })),
  route('GET /blocked-owners', ofAnyWorkshop(AGENDA)),
  route('GET /owners/:id/block', AGENDA, async id => ({ ids: [await id(the.inquirer)] })),
  route('PUT /owners/:id/block', AGENDA, async id => ({ ids: [await id(the.inquirer)], body: { blocked: false } })),
];
