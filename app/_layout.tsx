import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppLockProvider } from '@/components/lock/AppLockProvider';
import { useMeditationCleanup } from '@/components/meditate/useMeditationCleanup';
import { ReminderProvider } from '@/components/reminders/ReminderProvider';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useDocumentCleanup } from '@/components/shell/useDocumentCleanup';
import { ToastHost } from '@/components/ui/Toast';

export { CrashPage as ErrorBoundary } from '@/components/crisis/CrashPage';

export default function RootLayout() {
  useEffect(() => hideSplash(), []);
  useDocumentCleanup();
  useMeditationCleanup();
  return (
    <AppLockProvider>
      <StatusBar style="auto" />
      <ReminderProvider>
        <ScreenStack />
      </ReminderProvider>
      <ToastHost />
    </AppLockProvider>
  );
}
