import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Signal } from '@/types/services';

export const onOnline: Signal = (listener) => {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
};

export const onForeground: Signal = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
};
