// The app lock. It shuts whenever the app is left, and asks for the owner only when they tap: a prompt that
// opened by itself would cover the help button, and on Android would itself count as leaving.
import { createStore } from 'zustand/vanilla';

import { ExplainedError } from '@/services/problems';
import type { Session } from '@/services/session/session';
import type { Services } from '@/types/services';

export const lockSettingName = 'app-lock';

// Older Androids ask for the passcode in a screen of their own, and answer just before the app returns.
const returnWithinMs = 3_000;

export function createAppLock(
  session: Session,
  services: Pick<Services, 'deviceLock' | 'clock' | 'onForeground' | 'onBackground' | 'onInactive'>,
) {
  /** `inSwitcher` is iOS showing the live screen among the other apps, before the app has been left. */
  const state = createStore(() => ({ isOpen: false, inSwitcher: false }));
  const now = () => services.clock.now().getTime();
  let isAway = false;
  let isAsking = false;
  let confirmedWhileAwayAt = -Infinity;

  const open = () => state.setState({ isOpen: true });

  async function confirmOwner(reason: string) {
    isAsking = true;
    const answer = await services.deviceLock.confirmOwner(reason).finally(() => (isAsking = false));
    if (answer === 'failed') {
      throw new ExplainedError("Your phone couldn't confirm that it's you. Wait a moment, then try again.");
    }
    if (answer === 'confirmed') {
      if (isAway) confirmedWhileAwayAt = now();
      else open();
    }
    return answer;
  }

  /** Says whether the setting reached the disk. */
  async function keep(isOn: boolean) {
    const local = session.state.getState().store?.local;
    local?.set(lockSettingName, isOn || null);
    return local?.flush();
  }

  return {
    state,

    /** Removing a passcode takes that passcode, so a phone with none is its owner's, and the lock ends. */
    async unlock() {
      const answer = await confirmOwner('Unlock Middlewater');
      if (answer === 'noPasscode') await keep(false);
      return answer;
    },

    async turnOn() {
      const answer = await confirmOwner('Turn on the app lock');
      if (answer === 'noPasscode') {
        throw new ExplainedError("Set a passcode in your phone's settings first. The app lock uses it.");
      }
      if (answer === 'cancelled' || (await keep(true))) return;
      await keep(false);
      throw new ExplainedError("The lock couldn't be saved. Free some space on your phone and try again.");
    },

    async turnOff() {
      if ((await confirmOwner('Turn off the app lock')) !== 'cancelled') await keep(false);
    },

    /** Follows the app's comings and goings until the function that it gives is called. */
    watch() {
      const stops = [
        services.onInactive(() => state.setState({ inSwitcher: !isAsking })),
        services.onBackground(() => {
          isAway = true;
          confirmedWhileAwayAt = -Infinity;
          state.setState({ isOpen: false });
        }),
        services.onForeground(() => {
          isAway = false;
          if (Math.abs(now() - confirmedWhileAwayAt) < returnWithinMs) open();
          state.setState({ inSwitcher: false });
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type AppLock = ReturnType<typeof createAppLock>;
