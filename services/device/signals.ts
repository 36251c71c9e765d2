import { addNetworkStateListener } from 'expo-network';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { Signal } from '@/types/services';

export const onOnline: Signal = (listener) => {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
};

const onAppState =
  (wanted: AppStateStatus): Signal =>
  (listener) => {
    const subscription = AppState.addEventListener('change', (state) => state === wanted && listener());
    return () => subscription.remove();
  };

export const onForeground = onAppState('active');
export const onInactive = onAppState('inactive');
export const onBackground = onAppState('background');

export const onSystemBack: Signal = (listener) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};
