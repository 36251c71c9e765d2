// Reminders with no phone. `system` is what the phone would hold: read it, or set it as the person would.
import { createStore } from 'zustand/vanilla';

import type { ReminderPermission, Reminders } from '@/types/reminders';
import type { Clock } from '@/types/services';

export interface FakeSystem {
  permission: ReminderPermission;
  /** What the person says to the system's question. */
  answer: ReminderPermission;
  /** Like Android's alarm, it stays in the zone that it was set in. */
  scheduled: { time: string; timeZone: string } | null;
  /** The delivery that was last tapped. Like Android, the fake reports it again at every launch. */
  tapped: string | null;
}

export function createFakeReminders(clock: Clock, start: Partial<FakeSystem> = {}) {
  const system = createStore<FakeSystem>(() => ({
    permission: 'askable',
    answer: 'granted',
    scheduled: null,
    tapped: null,
    ...start,
  }));

  const reminders: Reminders = {
    permission: async () => system.getState().permission,
    requestPermission() {
      const { permission, answer } = system.getState();
      if (permission === 'askable') system.setState({ permission: answer });
      return reminders.permission();
    },
    schedule: async (time) => system.setState({ scheduled: { time, timeZone: clock.timeZone() } }),
    cancel: async () => system.setState({ scheduled: null }),
    onTap(listener) {
      const { tapped: atLaunch } = system.getState();
      if (atLaunch) listener(atLaunch);
      return system.subscribe(({ tapped }, before) => tapped && tapped !== before.tapped && listener(tapped));
    },
  };

  return { reminders, system };
}
