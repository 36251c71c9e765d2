import { createContext, use } from 'react';

import type { AppLock } from '@/services/lock/appLock';

export const AppLockContext = createContext<{ lock: AppLock; isOn: boolean; isLocked: boolean } | null>(null);

export function useAppLock() {
  const appLock = use(AppLockContext);
  if (!appLock) throw new Error('useAppLock needs an AppLockProvider above it.');
  return appLock;
}
