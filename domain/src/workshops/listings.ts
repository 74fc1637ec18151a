import { z } from 'zod';
import {
  coordinatesSchema,
  formatNumber,
  pageQuerySchema,
  searchTextSchema,
  type PageQuery,
} from '../common';
import { closureSchema } from './calendar';
import { workshopServiceSchema, workshopSchema } from './schemas';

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
    prices: true,
    hours: true,
    logoKey: true,
    opensOnHolidays: true,
    closedDates: true,
  })
  .extend({
    /** Dated, so that a copy cached yesterday is not taken for today's. */
    today: z.object({
      day: z.string(),
      closure: closureSchema.nullable(),
      nextOpenDay: z.string().nullable(),
    }),
    /** In a straight line. Null unless a position was given. */
    distanceKm: z.number().nullable(),
  });
export type Listing = z.output<typeof listingSchema>;

/** A listing as a search finds it, with what an owner compares. */
export const foundListingSchema = listingSchema.extend({
  /** The first slot that an owner can ask for. */
  nextFreeAt: z.string().nullable(),
  /** Which of its services was searched for. */
  matchedService: z.string().nullable(),
  /** What was typed, and left out because no workshop has it along with the rest. */
  ignoredWords: z.array(z.string()),
});
export type FoundListing = z.output<typeof foundListingSchema>;

export const directoryQuerySchema = pageQuerySchema
  .extend({
    lat: z.coerce.number().pipe(coordinatesSchema.shape.lat).optional(),
    lon: z.coerce.number().pipe(coordinatesSchema.shape.lon).optional(),
    /** A name, a place and a service, or any of them, in any order. */
    q: searchTextSchema.optional(),
    service: workshopServiceSchema.optional(),
    openNow: z.stringbool().optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lon'],
  });
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;
export type DirectorySearch = Omit<DirectoryQuery, keyof PageQuery>;

export const geocodeQuerySchema = z.object({ q: searchTextSchema });

/** Somewhere to search around: a city, or an address in one. */
export const placeSchema = z.object({
  address: z.string().nullable(),
  city: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Place = z.output<typeof placeSchema>;

export function formatPlace({ address, city }: Place): string {
  return address ? `${address}, ${city}` : city;
}

/** `850 m`, `2,4 km`, `240 km`. */
export function formatDistance(km: number): string {
  const metres = Math.max(50, Math.round(km * 20) * 50);
  return metres < 1000
    ? `${metres}\u00a0m`
    : `${formatNumber(Number(km.toFixed(km < 10 ? 1 : 0)))}\u00a0km`;
}
