import { StatusBar } from 'expo-status-bar';

import { AppLockProvider } from '@/components/lock/AppLockProvider';
import { useMeditationCleanup } from '@/components/meditate/useMeditationCleanup';
import { ReminderProvider } from '@/components/reminders/ReminderProvider';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useDocumentCleanup } from '@/components/shell/useDocumentCleanup';
import { ToastHost } from '@/components/ui/Toast';

export { CrashPage as ErrorBoundary } from '@/components/crisis/CrashPage';

export default function RootLayout() {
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
