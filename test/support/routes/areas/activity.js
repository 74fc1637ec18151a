import { SIGNED_IN, route } from '../route';

// prettier-ignore
export const activityRows = [
  route('GET /activity?after=0', SIGNED_IN),
];
