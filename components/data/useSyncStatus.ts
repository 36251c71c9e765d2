// How syncing stands.
import { useMemo } from 'react';

import type { SyncProgress } from '@/services/sync/sync';

import { useRecordStore } from './useRecordStore';
import { useSessionState } from './useSessionState';
import { useWatched } from './useWatched';

/** Signing out would lose `pending + refused` records. */
interface SyncStatus extends SyncProgress {
  pending: number;
  refused: number;
}

const atRest: SyncProgress = { syncing: false, lastSyncedAt: null, problem: null, firstDownload: null };

export function useSyncStatus(): SyncStatus {
  const store = useRecordStore();
  const sync = useSessionState((state) => store && state.sync);
  const progress = useWatched(sync?.state, () => sync?.state.getState() ?? atRest);
  const pending = useWatched(store?.state, () => store?.state.getState().pending ?? 0);
  const refused = useWatched(store?.state, () => store?.state.getState().refused ?? 0);
  return useMemo(() => ({ ...progress, pending, refused }), [progress, pending, refused]);
}
