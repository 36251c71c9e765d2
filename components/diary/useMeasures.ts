import { diaryMeasures, type Ratings } from '@middlewater/core/diaryMeasures';

import { useRecords } from '@/components/data/useRecords';

export function useOwnFields() {
  return useRecords('diary-fields').map(({ data }) => data);
}

/** What is on this person's card, and whatever retired fields the entries answer. */
export function useMeasures(entries: readonly Ratings[]) {
  return diaryMeasures(useOwnFields(), entries);
}
