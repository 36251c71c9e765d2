// modules/headphones, which only an Android build has. On iOS expo-audio pauses by itself.
import { requireOptionalNativeModule } from 'expo';

import type { Signal } from '@/types/services';

interface Headphones {
  addListener(event: 'unplugged', listener: () => void): { remove(): void };
}

export const onUnplugged: Signal = (listener) => {
  const subscription = requireOptionalNativeModule<Headphones>('Headphones')?.addListener(
    'unplugged',
    listener,
  );
  return () => subscription?.remove();
};
