// Shows its children only while an account is open, and otherwise whatever stands in the way.
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/components/data/useProfile';
import { useSessionState } from '@/components/data/useSessionState';
import { BehindLock } from '@/components/lock/BehindLock';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { TopBar } from '@/components/ui/TopBar';

import { StorageTrouble } from './StorageTrouble';

function AfterOnboarding({ children }: { children: ReactNode }) {
  return useProfile().displayName ? children : <Onboarding />;
}

export function AccountGate({ children }: { children: ReactNode }) {
  const status = useSessionState((state) => state.status);
  if (status === 'signedIn') {
    return (
      <BehindLock>
        <AfterOnboarding>{children}</AfterOnboarding>
      </BehindLock>
    );
  }
  if (status === 'signedOut') return <Redirect href="/welcome" />;
  // Help is there even if the storage never answers.
  if (status === 'starting') return <TopBar />;
  return <StorageTrouble status={status} />;
}
