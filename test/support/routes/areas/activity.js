import { ANY_SIDE, route } from '../route';

// prettier-ignore
export const activityRows = [
  route('GET /activity?after=0', ANY_SIDE),
];
