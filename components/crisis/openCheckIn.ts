// Opens Crisis as a check-in. The cause is handed over in memory, so that no link can show or forge one.
import type { CrisisCause } from '@middlewater/core/crisis';
import type { Day } from '@middlewater/core/days';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

export interface CheckIn {
  cause: CrisisCause;
  entryId: string | null;
  date: Day;
  /** What to say of a card that was not saved. */
  unsaved?: string;
}

const waiting = createStore<CheckIn | null>(() => null);

export function openCheckIn(checkIn: CheckIn) {
  waiting.setState(checkIn, true);
  router.push('/crisis');
}

/** The check-in that this screen was opened for, if any. */
export function useOpenedCheckIn() {
  const [checkIn] = useState(waiting.getState);
  useEffect(() => waiting.setState(null, true), []);
  return checkIn;
}
