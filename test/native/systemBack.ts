// Android's back button, under either preset: the newest listener that answers true takes the press.
import { act } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

/** Call it before rendering. It gives the function that presses the button. */
export function mockSystemBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some((listener) => listener()));
}
