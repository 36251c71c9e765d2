import { createContext, use } from 'react';

import type { DailyReminder } from '@/services/reminders/dailyReminder';

export const DailyReminderContext = createContext<DailyReminder | null>(null);

export function useDailyReminder() {
  const reminder = use(DailyReminderContext);
  if (!reminder) throw new Error('useDailyReminder needs a ReminderProvider above it.');
  return reminder;
}
