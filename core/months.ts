// Calendar months, each a plain "YYYY-MM".
import { eachDay, shiftDay, weekAround, type Day, type DayRange } from './days';

export type Month = string;

export const monday = 1;

export function shiftMonth(month: Month, by: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + by);
  return first.toISOString().slice(0, 7);
}

export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: shiftDay(`${shiftMonth(month, 1)}-01`, -1),
});

/** Whole weeks, so the first and last may reach into the months on either side. */
export function weeksOf(month: Month, firstWeekday: number): Day[][] {
  const starts = eachDay(monthRange(month)).map((day) => weekAround(day, firstWeekday).from);
  return [...new Set(starts)].map((start) => eachDay(weekAround(start, firstWeekday)));
}
