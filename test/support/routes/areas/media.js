import { ADMINS, ON_THE_ORDER, route, STAFF } from '../route';

import * as the from '../records';

// prettier-ignore
export const mediaRows = [
  route('POST /media', ON_THE_ORDER, async id => ({ body: { orderId: await id(the.order), file: 'pdf' } })),
  route('POST /media', ADMINS, () => ({ body: { kind: 'logo', file: 'png' } })),
  route('GET /media/:id', ON_THE_ORDER, async id => ({ ids: [await id(the.receipt)] })),
  route('GET /media/:id', STAFF, async id => ({ ids: [await id(the.signature)] })),
  route('DELETE /workshop/branding/logo', ADMINS),
];
