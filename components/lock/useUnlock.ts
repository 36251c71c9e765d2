// Asks the phone for its owner, and opens the app.
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';

import { useAppLock } from './useAppLock';

export function useUnlock() {
  const { lock } = useAppLock();
  return useAction(async () => {
    const answer = await lock.unlock();
    if (answer === 'noPasscode') showToast('The app lock is off, because this phone has no passcode now.');
  });
}
