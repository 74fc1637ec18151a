import { z } from 'zod';
import { closureSchema } from './calendar';
import { workshopSchema } from './schemas';

/** What owners see of a listed workshop. */
export const listingSchema = workshopSchema
  .pick({
    id: true,
    name: true,
    address: true,
    city: true,
    lat: true,
    lon: true,
    phone: true,
    services: true,
    hours: true,
    logoKey: true,
    opensOnHolidays: true,
    closedDates: true,
  })
  .extend({
    /** Dated, so that a copy cached yesterday is not taken for today's. */
    today: z.object({ day: z.string(), closure: closureSchema.nullable() }),
    /** In a straight line. Null unless a position was given. */
    distanceKm: z.number().nullable(),
  });
export type Listing = z.output<typeof listingSchema>;
