// The totals behind streaks and mastery. Null when signed out, and briefly if they must be rebuilt at launch.
import type { Summary } from '@middlewater/core/summary';

import { useRecordStore } from './useRecordStore';
import { useWatched } from './useWatched';

export function useSummary(): Summary | null {
  const store = useRecordStore();
  return useWatched(store?.state, () => store?.summary() ?? null);
}
