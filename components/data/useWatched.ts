// Reads a value again whenever a zustand store changes. The store may be absent, as when signed out.
import { useSyncExternalStore } from 'react';

const never = () => () => undefined;

/** `read` must give the same value until something changes. */
export function useWatched<Value>(
  source: { subscribe(listener: () => void): () => void } | undefined,
  read: () => Value,
): Value {
  return useSyncExternalStore(source?.subscribe ?? never, read);
}
