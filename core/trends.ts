// Averages over days. A day with no rating is a gap: it is left out, and never counted as 0.
import { countDays, dayNumber, type Day, type DayRange } from './days';

/** One a day, undefined where the day has none. */
export type Readings = readonly (number | undefined)[];

export interface Average {
  mean: number;
  /** How many days it covers. */
  days: number;
}

export const daysInAWeek = 7;
export const daysOnEachSide = 5;

/** Null when no day has a reading. */
export function averageOf(readings: Readings): Average | null {
  const rated = readings.filter((reading) => reading !== undefined);
  if (rated.length === 0) return null;
  return { mean: rated.reduce((sum, reading) => sum + reading) / rated.length, days: rated.length };
}

/** A place for each day of the range, holding that day's record if it has one. */
export function byDay<Dated extends { date: Day }>(range: DayRange, records: readonly Dated[]) {
  const first = dayNumber(range.from);
  const placed = new Map(records.map((record) => [dayNumber(record.date) - first, record]));
  return Array.from({ length: countDays(range) }, (_, place) => placed.get(place));
}

/** Weeks are counted back from the last day, so only the oldest can be short. `first` and `last` are places. */
export function weeklyAverages(readings: Readings) {
  const weeks = Math.ceil(readings.length / daysInAWeek);
  return Array.from({ length: weeks }, (_, week) => {
    const end = readings.length - (weeks - 1 - week) * daysInAWeek;
    const first = Math.max(0, end - daysInAWeek);
    return { first, last: end - 1, average: averageOf(readings.slice(first, end)) };
  });
}

/** `difference` is the mean with skills less the mean without, and null until each side has five rated days. */
export function skillsAgainstMood<Entry extends { skillIds: readonly string[] }>(
  entries: readonly Entry[],
  read: (entry: Entry) => number | undefined,
) {
  const withSkills = averageOf(entries.filter(({ skillIds }) => skillIds.length > 0).map(read));
  const without = averageOf(entries.filter(({ skillIds }) => skillIds.length === 0).map(read));
  return { withSkills, without, difference: differenceOf(withSkills, without, daysOnEachSide) };
}

/** Null unless both averages cover enough days to be worth comparing. */
export function differenceOf(one: Average | null, other: Average | null, leastDays: number) {
  return one && other && Math.min(one.days, other.days) >= leastDays ? one.mean - other.mean : null;
}
