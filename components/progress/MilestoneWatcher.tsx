// Runs the one milestone watcher while an account is open. It shows nothing: Progress marks what is new.
import { useEffect } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { watchMilestones } from '@/services/milestones/watchMilestones';

export function MilestoneWatcher() {
  const services = useServices();
  const store = useSessionState((state) => state.store);
  const sync = useSessionState((state) => state.sync);
  useEffect(
    () => (store && sync ? watchMilestones(store, sync, services) : undefined),
    [store, sync, services],
  );
  return null;
}
