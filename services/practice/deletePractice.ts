// Deletes a past practice, and leaves the cairns on Home as tall as they were.
import type { RecordStore } from '@/services/records/store';

import { cairnsIn } from './cairns';

export async function deletePractice(store: RecordStore, key: string) {
  // The heights go first, so that a kill in between can't cost a stone.
  await store.saveProfile({ cairns: cairnsIn(store) });
  await store.remove('practices', key);
}
