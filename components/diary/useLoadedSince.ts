import { monthOf, type Day } from '@middlewater/core/days';
import { shiftMonth } from '@middlewater/core/months';

import { useHistoryLoaded } from '@/components/data/useHistoryLoaded';
import { useToday } from '@/components/data/useToday';

/** Whether the records from that day on can be read yet. This month's and last's always can. */
export function useLoadedSince(day: Day) {
  const lastMonth = shiftMonth(monthOf(useToday()), -1);
  return useHistoryLoaded() || monthOf(day) >= lastMonth;
}
