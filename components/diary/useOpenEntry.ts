// The ways to a day's card and its history.
import type { Day } from '@middlewater/core/days';
import { router } from 'expo-router';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useAccess } from '@/components/premium/useAccess';
import { draftedDays } from '@/services/diary/drafts';
import { newEntry } from '@/services/diary/entries';

export const openHistory = (date: Day) => router.push(`/entry/${date}/history`);

/** The editor keeps the free limit by itself. Asking here too spares a screen that would only flash past. */
export function useOpenEntry() {
  const store = useRecordStore();
  const { ifAllowed } = useAccess();
  return (date: Day) => {
    const open = () => router.push(`/entry/${date}`);
    if (!store || store.get('diary', date) || draftedDays(store).includes(date)) open();
    else ifAllowed(newEntry(store), open);
  };
}
