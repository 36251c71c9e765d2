// Reads a value again whenever a zustand store changes. The store may be absent, as when signed out.
import { startTransition, use, useCallback, useReducer, useSyncExternalStore } from 'react';

import { catchUpLater } from './catchUpLater';
import { HostScreen } from './HostScreen';

/** `read` must give the same value until something changes. A change that `canWait` holds up no paint. */
export function useWatched<Value>(
  source: { subscribe(listener: () => void): () => void } | undefined,
  read: () => Value,
  canWait?: () => boolean,
): Value {
  const screen = use(HostScreen);
  // React renders a store's own updates at once, even inside a transition.
  const [, catchUp] = useReducer((count: number) => count + 1, 0);
  const subscribe = useCallback(
    (readAgain: () => void) => {
      function onChange() {
        if (screen?.isFocused() === false) catchUpLater(catchUp);
        else if (canWait?.()) startTransition(catchUp);
        else readAgain();
      }
      const stops = [source?.subscribe(onChange), screen?.addListener('focus', readAgain)];
      return () => stops.forEach((stop) => stop?.());
    },
    [source, screen, canWait],
  );
  return useSyncExternalStore(subscribe, read);
}
