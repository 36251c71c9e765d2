// Calendar days. A day is a plain "YYYY-MM-DD", so that travel and clock changes can never move it.
export type Day = string;

/** Both ends are counted. */
export interface DayRange {
  from: Day;
  to: Day;
}

const msPerDay = 86_400_000;

/** Days since 1970-01-01. */
export const dayNumber = (day: Day) => Date.parse(day) / msPerDay;

export const dayFromNumber = (number: number): Day => new Date(number * msPerDay).toISOString().slice(0, 10);

export const shiftDay = (day: Day, by: number) => dayFromNumber(dayNumber(day) + by);

export const monthOf = (day: Day) => day.slice(0, 7);

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const lastDays = (count: number, to: Day): DayRange => ({ from: shiftDay(to, 1 - count), to });

export const covers = ({ from, to }: DayRange, day: Day) => day >= from && day <= to;

export const countDays = ({ from, to }: DayRange) => dayNumber(to) - dayNumber(from) + 1;

export const eachDay = (range: DayRange) =>
  Array.from({ length: countDays(range) }, (_, index) => shiftDay(range.from, index));

export function weekAround(day: Day, firstWeekday: number): DayRange {
  const from = shiftDay(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return { from, to: shiftDay(from, 6) };
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** The day and hour on a wall in that zone. Plain Intl, since @date-fns/tz needs polyfills on Hermes. */
export function wallTime(instant: Date, timeZone: string): { day: Day; hour: number } {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      hour12: false,
    });
  wallClocks.set(timeZone, clock);
  const [month, date, year, hour] = clock.format(instant).split(/\D+/);
  // Some engines call midnight 24.
  return { day: `${year}-${month}-${date}`, hour: Number(hour) % 24 };
}

let latest: { minute: number; zone: string; time: ReturnType<typeof wallTime> } | undefined;

/** Nearly every render asks, and Intl is slow, so the answer is kept for its minute. */
export function wallTimeOn(clock: { now(): Date; timeZone(): string }) {
  const [now, zone] = [clock.now(), clock.timeZone()];
  const minute = Math.floor(now.getTime() / 60_000);
  if (latest?.minute !== minute || latest.zone !== zone) latest = { minute, zone, time: wallTime(now, zone) };
  return latest.time;
}
