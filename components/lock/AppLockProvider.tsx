// Runs the app lock, and conceals the account from everything beneath it while the app is locked.
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Concealed } from '@/components/data/Concealed';
import { useLocalValue } from '@/components/data/useLocalValue';
import { useSession } from '@/components/data/useSession';
import { useServices } from '@/components/shell/ServicesContext';
import { createAppLock, lockSettingName } from '@/services/lock/appLock';

import { SwitcherCover } from './SwitcherCover';
import { AppLockContext } from './useAppLock';

export function AppLockProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const session = useSession();
  const [lock] = useState(() => createAppLock(session, services));
  const { isOpen, inSwitcher } = useStore(lock.state);
  // The setting opens with the records, so no render has the one without the other.
  const [isOn = false] = useLocalValue<boolean>(lockSettingName);
  const isLocked = isOn && !isOpen;

  useEffect(() => lock.watch(), [lock]);

  useEffect(() => {
    // Android refuses while the app has no window, and a new window starts without the flag.
    const apply = () => void services.deviceLock.hideInSwitcher(isOn).catch(() => undefined);
    apply();
    return isOn ? services.onForeground(apply) : undefined;
  }, [services, isOn]);

  return (
    <AppLockContext value={{ lock, isOn, isLocked }}>
      <Concealed value={isLocked}>{children}</Concealed>
      {isOn && inSwitcher && <SwitcherCover />}
    </AppLockContext>
  );
}
