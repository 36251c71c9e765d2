// Keeps the phone's one reminder in step with the profile, the permission and the time zone.
import { createStore } from 'zustand/vanilla';

import { createTurns } from '@/services/records/inTurn';
import type { Session } from '@/services/session/session';
import type { ReminderPermission } from '@/types/reminders';
import type { Services } from '@/types/services';

interface ReminderState {
  /** Unknown until the phone has answered. */
  permission?: ReminderPermission;
  /** The phone would not take the change. It is tried again at the next foreground. */
  failed: boolean;
}

export function createDailyReminder(
  session: Session,
  { reminders, clock, onForeground }: Pick<Services, 'reminders' | 'clock' | 'onForeground'>,
) {
  const state = createStore<ReminderState>(() => ({ failed: false }));
  const inTurn = createTurns();
  let applied: string | null | undefined;
  let hasAsked = false;

  /** Undefined while the profile can't be read, which must not cancel anything. */
  function wantedTime() {
    const { status, store } = session.state.getState();
    return store || status === 'signedOut' ? (store?.profile().reminderTime ?? null) : undefined;
  }

  async function apply(answer: ReminderPermission) {
    // Android would let us ask twice, but one no is enough.
    const permission = hasAsked && answer === 'askable' ? 'denied' : answer;
    state.setState({ permission });
    const time = permission === 'granted' ? wantedTime() : null;
    // Android fixes the next alarm as an instant, so a new zone needs a new alarm.
    const wanted = time && `${time} ${clock.timeZone()}`;
    if (wanted === undefined || wanted === applied) return;
    await (time ? reminders.schedule(time) : reminders.cancel());
    applied = wanted;
  }

  const settle = (ask: () => Promise<ReminderPermission>) =>
    inTurn(async () => apply(await ask())).then(
      () => state.setState({ failed: false }),
      () => state.setState({ failed: true }),
    );
  const refresh = () => settle(() => reminders.permission());
  const requestPermission = () =>
    settle(() => {
      hasAsked = true;
      return reminders.requestPermission();
    });

  return {
    state,
    refresh,
    requestPermission,

    /** Follows every change until the function that it gives is called. */
    watch() {
      let seen = wantedTime();
      function check() {
        if (seen === wantedTime()) return;
        seen = wantedTime();
        void refresh();
      }
      let stopStore = session.state.getState().store?.state.subscribe(check);
      const stops = [
        () => stopStore?.(),
        onForeground(() => void refresh()),
        session.state.subscribe(({ store }, before) => {
          stopStore?.();
          stopStore = store?.state.subscribe(check);
          // Without this, a reminder would silently stop on moving to a new phone.
          if (before.status === 'signedOut' && wantedTime()) void requestPermission();
          check();
        }),
      ];
      void refresh();
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type DailyReminder = ReturnType<typeof createDailyReminder>;
