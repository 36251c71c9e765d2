import type { Day } from '@middlewater/core/days';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useWatched } from '@/components/data/useWatched';
import { draftedDays } from '@/services/diary/drafts';

/** The days with an unsaved draft. They are watched as one string, so typing in a draft renders nothing here. */
export function useDraftedDays(): Day[] {
  const store = useRecordStore();
  const days = useWatched(store?.local.state, () => (store ? draftedDays(store).sort().join() : ''));
  return days ? days.split(',') : [];
}
