// The ways to a day's card and its history.
import type { Day } from '@middlewater/core/days';
import { router } from 'expo-router';

import { usePremium } from '@/components/data/usePremium';
import { useRecordStore } from '@/components/data/useRecordStore';
import { paywallFor } from '@/components/premium/useAccess';
import { mayOpenDay, newEntry } from '@/services/diary/entries';

export const openHistory = (date: Day) => router.push(`/entry/${date}/history`);

/** The editor keeps the free limit by itself. Asking here too spares a screen that would only flash past. */
export function useOpenEntry() {
  const store = useRecordStore();
  const premium = usePremium();
  return (date: Day) => {
    if (!store || mayOpenDay(store, date, premium)) router.push(`/entry/${date}`);
    else router.push(paywallFor(newEntry(store)));
  };
}
