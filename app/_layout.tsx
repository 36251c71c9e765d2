import { StatusBar } from 'expo-status-bar';

import { ScreenStack } from '@/components/shell/ScreenStack';
import { ToastHost } from '@/components/ui/Toast';

export default function RootLayout() {
  return (
    <>
      <StatusBar style="auto" />
      <ScreenStack />
      <ToastHost />
    </>
  );
}
