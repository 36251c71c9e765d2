// Saves each change to the plan at once, so that a half-written plan is there in a crisis too.
import { limits } from '@middlewater/core/limits';
import type { SafetyPlan } from '@middlewater/core/records/safetyPlan';
import { emptyPlan, isBlank, isOverfull } from '@middlewater/core/safetyPlan';

import { ExplainedError } from '@/services/problems';
import { createTurns } from '@/services/records/inTurn';
import type { RecordStore } from '@/services/records/store';
import type { Replaced } from '@/services/records/types';

const inTurn = createTurns();

/** Quick taps wait their turn, so that each builds on the one before. */
export const changePlan = (store: RecordStore, change: (plan: SafetyPlan) => SafetyPlan) =>
  inTurn(async () => {
    const changed = change(store.get('safety-plan', 'plan')?.data ?? emptyPlan);
    if (isOverfull(changed)) {
      throw new ExplainedError(`This part holds up to ${limits.planLines}. Remove one to make room.`);
    }
    await store.save('safety-plan', 'plan', changed);
  });

/** The two change places, so that restoring loses neither. The present plan is kept under `keptId`. */
export const restorePlan = (store: RecordStore, version: Replaced<'safety-plan'>, keptId: string) =>
  inTurn(async () => {
    const present = store.get('safety-plan', 'plan');
    if (present && !isBlank(present.data)) {
      const { key, data, updatedAt } = present;
      await store.save('replaced-versions', keptId, { kind: 'safety-plan', key, data, updatedAt });
    }
    await store.save('safety-plan', 'plan', version.data);
    await store.remove('replaced-versions', version.id);
  });
