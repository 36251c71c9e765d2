// "Sync now". It resolves when the attempt is over, and useSyncStatus says how it went.
import { useCallback } from 'react';

import { useSessionState } from './useSessionState';

export function useSyncNow(): () => Promise<void> {
  const sync = useSessionState((state) => state.sync);
  return useCallback(async () => sync?.now(), [sync]);
}
