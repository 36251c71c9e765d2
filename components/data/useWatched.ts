// Reads a value again whenever a zustand store changes. The store may be absent, as when signed out.
import { use, useCallback, useSyncExternalStore } from 'react';

import { HostScreen } from './HostScreen';

// A screen that is out of sight catches up later, or as it comes to the front, so it never slows the one in use.
const outOfSightDelayMs = 500;

/** `read` must give the same value until something changes. */
export function useWatched<Value>(
  source: { subscribe(listener: () => void): () => void } | undefined,
  read: () => Value,
): Value {
  const screen = use(HostScreen);
  const subscribe = useCallback(
    (readAgain: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function catchUp() {
        timer = undefined;
        readAgain();
      }
      function onChange() {
        if (screen?.isFocused() === false) timer ??= setTimeout(catchUp, outOfSightDelayMs);
        else readAgain();
      }
      const stops = [source?.subscribe(onChange), screen?.addListener('focus', readAgain)];
      return () => {
        clearTimeout(timer);
        for (const stop of stops) stop?.();
      };
    },
    [source, screen],
  );
  return useSyncExternalStore(subscribe, read);
}
