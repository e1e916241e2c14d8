// Labels need these at the app's start, which should not wait for Zod.

export const MINUTES_A_DAY = 1440;
/** The `nth` of a month's last Monday, or any other weekday. */
export const LAST = -1;

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes from one clock time until the clock next reads another; a whole day when they are equal. */
export function minutesUntil(from: string, to: string): number {
  return (minutesOf(to) - minutesOf(from) + MINUTES_A_DAY) % MINUTES_A_DAY || MINUTES_A_DAY;
}
