import { route, SIGNED_IN } from '../route';

import * as the from '../records';

// prettier-ignore
export const directoryRows = [
  route('GET /workshops?lat=6.2&lon=-75.5', SIGNED_IN),
  route('GET /geocode?q=medellin', SIGNED_IN),
  route('GET /workshops/:id', SIGNED_IN, async id => ({ ids: [await id(the.workshop)] })),
  route('GET /workshops/:id/days', SIGNED_IN, async id => ({ ids: [await id(the.workshop)] })),
  route('GET /workshops/:id/slots?date=2027-02-03', SIGNED_IN, async id => ({ ids: [await id(the.workshop)] })),
];
