// A browser's stand-in for the phone's passcode: a question. `localStorage.passcode = 'none'` removes it.
import type { DeviceLock } from '@/types/deviceLock';

export const deviceLock: DeviceLock = {
  async confirmOwner(reason) {
    if (localStorage.getItem('passcode') === 'none') return 'noPasscode';
    return confirm(`${reason}\n\nA phone asks for its passcode here.`) ? 'confirmed' : 'cancelled';
  },
  async hideInSwitcher() {},
  leaveOnBack: () => () => undefined,
};
