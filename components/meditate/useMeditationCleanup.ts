// Logs a sitting that a kill cut short. Downloads leave with the account, since they show what was listened to.
import { useEffect } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useSession } from '@/components/data/useSession';
import { useServices } from '@/components/shell/ServicesContext';
import { saveInterrupted } from '@/services/meditation/log';

export function useMeditationCleanup() {
  const { mediaCache } = useServices();
  const session = useSession();
  const store = useRecordStore();
  useEffect(() => session.onWipe(mediaCache.clear), [session, mediaCache]);
  useEffect(() => {
    if (store) void saveInterrupted(store);
  }, [store]);
}
