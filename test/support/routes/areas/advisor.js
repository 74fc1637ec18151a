import { OWNER, OWNERS, route } from '../route';

import * as the from '../records';

// prettier-ignore
export const advisorRows = [
  route('GET /advisor', OWNERS),
  route('GET /advisor/exchanges', OWNERS),
  route('POST /advisor', OWNER, async id => ({ body: { message: 'No prende', motorcycleId: await id(the.motorcycle) } })),
];
