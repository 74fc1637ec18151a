import * as the from '../records';
import { toWorkshop } from '../bodies';
import { ANY_SIDE, BOTH_SIDES, OWNER, route } from '../route';

// prettier-ignore
export const inquiriesRows = [
  route('GET /inquiries', ANY_SIDE),
  route('POST /inquiries', OWNER, async id => ({ body: { ...await toWorkshop(id), message: 'Hola' } })),
  route('GET /inquiries/:id', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)] })),
  route('POST /inquiries/:id/messages', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)], body: { text: 'Hola' } })),
  route('POST /inquiries/:id/read', BOTH_SIDES, async id => ({ ids: [await id(the.inquiry)], body: { count: 1 } })),
];
