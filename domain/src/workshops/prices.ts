import { z } from 'zod';

/** What a service costs at the least, in pesos. */
export const servicePriceSchema = z.object({
  service: z.string(),
  price: z.number(),
});
export type ServicePrice = z.output<typeof servicePriceSchema>;

export function priceOf<Price>(
  prices: { service: string; price: Price }[],
  service: string | null,
): Price | undefined {
  return prices.find(priced => priced.service === service)?.price;
}
