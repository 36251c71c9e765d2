// The cairns as Home draws them, which is also what deleting a practice must keep.
import { cairnsOf } from '@middlewater/core/cairns';

import { skills } from '@/content/skills';
import type { RecordStore } from '@/services/records/store';

export const cairnsIn = (store: RecordStore | null) =>
  cairnsOf(store?.summary() ?? null, skills, store?.profile().cairns);
