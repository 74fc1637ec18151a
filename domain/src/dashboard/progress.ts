import { atCounter, type AgendaEntry } from '../appointments';

export interface DayProgress {
  /** Still expected, the slot under way included. */
  ahead: AgendaEntry[];
  /** How many let their slot pass without arriving. */
  late: number;
  attended: number;
}

/** How far a workshop is through a day's booked appointments. */
export function dayProgress(booked: AgendaEntry[], now: Date): DayProgress {
  const awaited = booked.filter(({ status }) => status !== 'done');
  const ahead = awaited.filter(({ start }) => new Date(start) > atCounter(now));
  return {
    ahead,
    late: awaited.length - ahead.length,
    attended: booked.length - awaited.length,
  };
}
