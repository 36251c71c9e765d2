// A stack of screens. Each screen draws its own top bar.
import { Stack } from 'expo-router';

import { withHostScreen } from '@/components/data/HostScreen';
import { useColors } from '@/components/ui/theme';

export function ScreenStack() {
  return (
    <Stack
      screenLayout={withHostScreen}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }}
    />
  );
}
