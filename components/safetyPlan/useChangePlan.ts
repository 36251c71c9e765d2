// Saves a change to the plan. Unlike useAction it drops no tap: examples are ticked in quick succession.
import type { SafetyPlan } from '@middlewater/core/records/safetyPlan';
import { useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { describeProblem } from '@/services/problems';
import { changePlan } from '@/services/safetyPlan/changePlan';

/** Resolves to whether the change was saved. */
export type ChangePlan = (change: (plan: SafetyPlan) => SafetyPlan) => Promise<boolean>;

export function useChangePlan() {
  const store = useRecordStore();
  const [problem, setProblem] = useState<string>();

  const change: ChangePlan = async (edit) => {
    if (!store) return false;
    const failure = await changePlan(store, edit).then(() => undefined, describeProblem);
    setProblem(failure);
    return !failure;
  };

  return { change, problem };
}
