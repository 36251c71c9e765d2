// Deletes a past practice, and leaves the cairns on Home as tall as they were.
import { cairnsOf } from '@middlewater/core/cairns';

import { skills } from '@/content/skills';
import type { RecordStore } from '@/services/records/store';

export async function deletePractice(store: RecordStore, key: string) {
  // The heights go first, so that a kill in between can't cost a stone.
  await store.saveProfile({ cairns: cairnsOf(store.summary(), skills, store.profile().cairns) });
  await store.remove('practices', key);
}
