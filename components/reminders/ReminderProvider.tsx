// Runs the daily reminder, and opens today's card when it is tapped. A locked app opens it behind the lock.
import { hasPremium } from '@middlewater/core/access';
import { wallTimeOn } from '@middlewater/core/days';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { holdsCrisis } from '@/components/crisis/holdsCrisis';
import { useSession } from '@/components/data/useSession';
import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { mayOpenDay } from '@/services/diary/entries';
import { createDailyReminder } from '@/services/reminders/dailyReminder';
import { onNewTap } from '@/services/reminders/taps';

import { DailyReminderContext } from './useDailyReminder';

export function ReminderProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const session = useSession();
  const store = useSessionState((state) => state.store);
  const navigation = useNavigationContainerRef();
  const [reminder] = useState(() => createDailyReminder(session, services));

  useEffect(() => reminder.watch(), [reminder]);

  useEffect(() => {
    if (!store) return;
    const { reminders, clock } = services;
    return onNewTap(reminders, store.local, () => {
      const { day } = wallTimeOn(clock);
      const { account } = session.state.getState();
      const premium = !!account && hasPremium(account, clock.now());
      // A full diary leads to the Paywall, and that must never cover Crisis.
      if (!mayOpenDay(store, day, premium) && holdsCrisis(navigation.current?.getRootState())) return;
      router.navigate(`/entry/${day}`);
    });
  }, [services, session, store, navigation]);

  return <DailyReminderContext value={reminder}>{children}</DailyReminderContext>;
}
