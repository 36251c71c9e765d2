import { StatusBar } from 'expo-status-bar';

import { ScreenStack } from '@/components/shell/ScreenStack';
import { useDocumentCleanup } from '@/components/shell/useDocumentCleanup';
import { ToastHost } from '@/components/ui/Toast';

export { CrashPage as ErrorBoundary } from '@/components/crisis/CrashPage';

export default function RootLayout() {
  useDocumentCleanup();
  return (
    <>
      <StatusBar style="auto" />
      <ScreenStack />
      <ToastHost />
    </>
  );
}
