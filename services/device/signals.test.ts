import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { onForeground, onOnline } from './signals';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  ['a connection', onOnline, addNetworkStateListener, { isConnected: false }, { isConnected: true }],
  ['the foreground', onForeground, AppState.addEventListener, 'background', 'active'],
])('signals gaining %s, and not losing it', (_, signal, subscribe, lost, gained) => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  subscribe.mockReturnValueOnce({ remove });
  const stop = signal(listener);
  const emit = subscribe.mock.lastCall.at(-1);
  emit(lost);
  expect(listener).not.toHaveBeenCalled();
  emit(gained);
  expect(listener).toHaveBeenCalledTimes(1);
  stop();
  expect(remove).toHaveBeenCalled();
});
