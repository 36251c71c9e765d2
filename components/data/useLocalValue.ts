// A draft or a preference that stays on this phone. Signed out or concealed, it lasts only while the app runs.
import { useCallback } from 'react';

import { useRecordStore } from './useRecordStore';
import { useSessionState } from './useSessionState';
import { useWatched } from './useWatched';

/** The value must be plain JSON, and null removes it. The name is stored in the clear. */
export function useLocalValue<Value>(name: string): [Value | undefined, (value: Value | null) => void] {
  const memory = useSessionState((state) => state.memory);
  const local = useRecordStore()?.local ?? memory;
  const value = useWatched(local.state, () => local.get<Value>(name));
  return [value, useCallback((fresh) => local.set(name, fresh), [local, name])];
}
