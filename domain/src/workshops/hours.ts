import type { Weekday } from '../common';

/** A stretch of opening time on Bogotá's clock, as `HH:mm`. */
export interface OpenStretch {
  from: string;
  to: string;
}

export type WeeklyHours = Record<Weekday, OpenStretch[]>;
