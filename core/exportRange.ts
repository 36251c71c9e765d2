// The days that an export covers.
import { shiftDay, type Day, type DayRange } from './days';
import { limits } from './limits';

export type RangeEnd = keyof DayRange;

function between(earliest: Day, day: Day, latest: Day) {
  if (day < earliest) return earliest;
  return day > latest ? latest : day;
}

/** Sets one end. The other moves only as far as it must to stay in order and within the limit. */
export function withEnd({ from, to }: DayRange, end: RangeEnd, day: Day): DayRange {
  const reach = limits.exportDays - 1;
  return end === 'from'
    ? { from: day, to: between(day, to, shiftDay(day, reach)) }
    : { from: between(shiftDay(day, -reach), from, day), to: day };
}
