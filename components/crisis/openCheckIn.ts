// Opens Crisis as a check-in. The cause is handed over in memory, so that no link can show or forge one.
import type { CrisisCause } from '@middlewater/core/crisis';
import type { Day } from '@middlewater/core/days';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { goBack } from '@/components/ui/navigation';

export interface CheckIn {
  cause: CrisisCause;
  entryId: string | null;
  date: Day;
  saveFailed?: boolean;
}

const waiting = createStore<CheckIn | null>(() => null);

/** With `replace`, the screen that asked for it closes first. */
export function openCheckIn({ replace, ...checkIn }: CheckIn & { replace?: boolean }) {
  waiting.setState(checkIn, true);
  // Crisis is in the root stack, where router.replace would close the tabs as well.
  if (replace) goBack();
  router.push('/crisis');
}

/** The check-in that this screen was opened for, if any. */
export function useOpenedCheckIn() {
  const [checkIn] = useState(waiting.getState);
  useEffect(() => waiting.setState(null, true), []);
  return checkIn;
}
