// Runs the daily reminder, and opens today's card when it is tapped. A locked app opens it behind the lock.
import { wallTime } from '@middlewater/core/days';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { createDailyReminder } from '@/services/reminders/dailyReminder';
import { onNewTap } from '@/services/reminders/taps';

import { DailyReminderContext } from './useDailyReminder';

export function ReminderProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const session = useSession();
  const local = useSessionState(({ store }) => store?.local);
  const [reminder] = useState(() => createDailyReminder(session, services));

  useEffect(() => reminder.watch(), [reminder]);

  useEffect(() => {
    if (!local) return;
    const { reminders, clock } = services;
    return onNewTap(reminders, local, () =>
      router.navigate(`/entry/${wallTime(clock.now(), clock.timeZone()).day}`),
    );
  }, [services, local]);

  return <DailyReminderContext value={reminder}>{children}</DailyReminderContext>;
}
