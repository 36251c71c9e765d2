// Holds back a view that would be wrong with only the recent records, until the older ones have been read.
import type { ReactNode } from 'react';

import { Loading } from '@/components/ui/Loading';

import { useHistoryLoaded } from './useHistoryLoaded';

export function WholeHistory({ children }: { children: ReactNode }) {
  return useHistoryLoaded() ? children : <Loading label="Opening your history…" />;
}
