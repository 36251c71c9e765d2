// A stack of screens. Each screen draws its own top bar.
import { Stack } from 'expo-router';

import { useColors } from '@/components/ui/theme';

export function ScreenStack() {
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }} />
  );
}
