import { WEEK, type Weekday } from '../common/dates';
import { MINUTES_A_SLOT } from './calendar';
import {
  dayHoursSchema,
  minuteAtTime,
  timeAtMinute,
  type OpenStretch,
  type WeeklyHours,
} from './hours';

const LUNCH = { from: '12:00', to: '13:00' };

const USUAL_HALF_DAY = [{ from: '08:00', to: '14:00' }];

const USUAL_DAY = [
  { from: '08:00', to: LUNCH.from },
  { from: LUNCH.to, to: '18:00' },
];

/** What a new workshop starts from. */
export const USUAL_HOURS: WeeklyHours = {
  mon: USUAL_DAY,
  tue: USUAL_DAY,
  wed: USUAL_DAY,
  thu: USUAL_DAY,
  fri: USUAL_DAY,
  sat: USUAL_HALF_DAY,
  sun: [],
};

/** A day's hours. A day off borrows those of the last open day before it, or else of the first. */
export function hoursWhenOpen(
  hours: WeeklyHours,
  weekday: Weekday,
): OpenStretch[] {
  const backToMonday = WEEK.slice(0, WEEK.indexOf(weekday) + 1).reverse();
  return (
    [...backToMonday, ...WEEK]
      .map(day => hours[day])
      .find(stretches => stretches.length > 0) ?? USUAL_DAY
  );
}

/** One end of one of a day's stretches. */
export interface StretchEnd {
  index: number;
  end: keyof OpenStretch;
}

function ifValid(stretches: OpenStretch[]): OpenStretch[] | null {
  return dayHoursSchema.safeParse(stretches).success ? stretches : null;
}

/** The day with one time a slot earlier or later, or null if it has no room to move. */
export function withTimeStepped(
  stretches: OpenStretch[],
  { index, end }: StretchEnd,
  direction: -1 | 1,
): OpenStretch[] | null {
  function step(time: string): string {
    return timeAtMinute(minuteAtTime(time) + direction * MINUTES_A_SLOT);
  }
  return ifValid(
    stretches.map((stretch, place) =>
      place === index ? { ...stretch, [end]: step(stretch[end]) } : stretch,
    ),
  );
}

/** The day without its breaks, or with one at noon. Null if it does not span noon. */
export function withLunchToggled(
  stretches: OpenStretch[],
): OpenStretch[] | null {
  const from = stretches[0]?.from ?? '';
  const to = stretches[stretches.length - 1]?.to ?? '';
  return ifValid(
    stretches.length > 1
      ? [{ from, to }]
      : [
          { from, to: LUNCH.from },
          { from: LUNCH.to, to },
        ],
  );
}
