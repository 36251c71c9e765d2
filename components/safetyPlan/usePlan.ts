// The safety plan, and why there is none when there is none.
import { emptyPlan, isBlank } from '@middlewater/core/safetyPlan';

import { useRecord } from '@/components/data/useRecord';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useSyncStatus } from '@/components/data/useSyncStatus';

export function usePlan() {
  const store = useRecordStore();
  const plan = useRecord('safety-plan', 'plan')?.data ?? emptyPlan;
  const { firstDownload } = useSyncStatus();
  if (!store) return { plan, status: 'closed' } as const;
  if (plan === emptyPlan && firstDownload !== null) return { plan, status: 'downloading' } as const;
  return { plan, status: isBlank(plan) ? 'blank' : 'written' } as const;
}
