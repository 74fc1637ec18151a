import { z } from 'zod';

export const sideSchema = z.enum(['owner', 'workshop']);

/** Either party to an inquiry or an appointment. */
export type Side = z.output<typeof sideSchema>;
