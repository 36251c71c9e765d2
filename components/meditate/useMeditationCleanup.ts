// Logs a sitting that a kill cut short, and clears downloads once their account has left.
import { useEffect } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useSession } from '@/components/data/useSession';
import { useServices } from '@/components/shell/ServicesContext';
import { clearWhenSignedOut } from '@/services/media/clearWhenSignedOut';
import { saveInterrupted } from '@/services/meditation/log';

export function useMeditationCleanup() {
  const { mediaCache } = useServices();
  const session = useSession();
  const store = useRecordStore();
  useEffect(() => clearWhenSignedOut(session, mediaCache), [session, mediaCache]);
  useEffect(() => {
    if (store) void saveInterrupted(store);
  }, [store]);
}
