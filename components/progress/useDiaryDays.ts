// The diary cards of the last few days, and what they measure.
import { lastDays } from '@middlewater/core/days';
import { diaryMeasures } from '@middlewater/core/diaryMeasures';

import { useRecords } from '@/components/data/useRecords';
import { useToday } from '@/components/data/useToday';

export function useDiaryDays(days: number) {
  const range = lastDays(days, useToday());
  const heldEntries = useRecords('diary', range);
  const heldFields = useRecords('diary-fields');
  const entries = heldEntries.map(({ data }) => data);
  const fields = heldFields.map(({ data }) => data);
  return { range, entries, measures: diaryMeasures(fields, entries) };
}
