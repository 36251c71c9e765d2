// The diary cards of the last so many days, and what they measure.
import { lastDays } from '@middlewater/core/days';

import { useRecords } from '@/components/data/useRecords';
import { useToday } from '@/components/data/useToday';
import { useMeasures } from '@/components/diary/useMeasures';

export function useDiaryDays(days: number) {
  const range = lastDays(days, useToday());
  const entries = useRecords('diary', range).map(({ data }) => data);
  return { range, entries, measures: useMeasures(entries) };
}
