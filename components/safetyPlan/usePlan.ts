// The safety plan, and why there is none when there is none.
import { emptyPlan, isBlank } from '@middlewater/core/safetyPlan';

import { useFirstDownload } from '@/components/data/useFirstDownload';
import { useRecord } from '@/components/data/useRecord';
import { useRecordStore } from '@/components/data/useRecordStore';

export function usePlan() {
  const store = useRecordStore();
  const plan = useRecord('safety-plan', 'plan')?.data ?? emptyPlan;
  const firstDownload = useFirstDownload();
  if (!store) return { plan, status: 'closed' } as const;
  if (plan === emptyPlan && firstDownload !== null) return { plan, status: 'downloading' } as const;
  return { plan, status: isBlank(plan) ? 'blank' : 'written' } as const;
}
