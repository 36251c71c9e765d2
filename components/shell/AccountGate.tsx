// Shows its children only while an account is open, and otherwise whatever stands in the way.
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { TopBar } from '@/components/ui/TopBar';

import { StorageTrouble } from './StorageTrouble';

export function AccountGate({ children }: { children: ReactNode }) {
  const status = useSessionState((state) => state.status);
  if (status === 'signedIn') return children;
  if (status === 'signedOut') return <Redirect href="/welcome" />;
  // Help is there even if the storage never answers.
  if (status === 'starting') return <TopBar />;
  return <StorageTrouble status={status} />;
}
