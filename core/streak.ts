// Streaks, from unbroken runs of active days.
import { dayNumber, type Day } from './days';

/** The first and last day, as day numbers. */
export type Run = readonly [first: number, last: number];

export const secondsForAnActiveDay = 60;

/** Sorts runs, and joins those that touch or overlap. */
export function joinRuns(runs: readonly Run[]): Run[] {
  const joined: [number, number][] = [];
  for (const [first, last] of [...runs].sort((a, b) => a[0] - b[0])) {
    const previous = joined.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

/** The run that ends today or yesterday. After flying west a run can reach tomorrow, which does not count yet. */
export function currentStreak(runs: readonly Run[], today: Day) {
  const now = dayNumber(today);
  const run = runs.findLast(([first, last]) => first <= now && last >= now - 1);
  return run ? Math.min(run[1], now) - run[0] + 1 : 0;
}

export const bestStreak = (runs: readonly Run[]) =>
  runs.reduce((best, [first, last]) => Math.max(best, last - first + 1), 0);
