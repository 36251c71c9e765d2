// Logs visits to Crisis, and the calls made there or on any other page of help.
import { useEffect, useState } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { createVisit, type Choice, type Visit } from '@/services/crisis/visit';

import type { CheckIn } from './openCheckIn';

const openVisits = new Set<Visit>();

function useVisit(checkIn: CheckIn | null) {
  const services = useServices();
  const [visit] = useState(() => createVisit(services, checkIn));
  // Writing shows nothing, so a visit from the lock screen is logged too.
  return { visit, store: useSessionState((state) => state.store) };
}

/** Logs this visit, and returns the function that updates it with a choice. */
export function useCrisisLog(checkIn: CheckIn | null) {
  const { visit, store } = useVisit(checkIn);
  // At a cold start the store opens after the screen, and the event is written then.
  useEffect(() => void visit.log(store, 'dismissed'), [visit, store]);
  useEffect(() => {
    openVisits.add(visit);
    return () => void openVisits.delete(visit);
  }, [visit]);
  return (choice: Choice) => void visit.log(store, choice);
}

/** A call belongs to the visit that led to it. With Crisis closed, it is a visit of its own. */
export function useCallLog() {
  const { visit, store } = useVisit(null);
  return () => void ([...openVisits].at(-1) ?? visit).log(store, 'calledLine');
}
