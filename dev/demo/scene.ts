import type { Customer, Day } from '@guaya/domain';
import type { Actor } from '../server/Actor';
import type { SeededRandom } from './SeededRandom';

/** The demo workshop, as each part of the demo data gets it. */
export interface Scene {
  workshopId: string;
  admin: Actor;
  /** Those who have a motorcycle. */
  customers: Customer[];
  random: SeededRandom;
  today: Day;
  /** Sets the server's clock back to an instant, or to the present without one. */
  travelTo(instant?: string): void;
}
