// One record. One from before last month is undefined until the history has loaded.
import type { Kind } from '@middlewater/core/records/kinds';

import type { Held } from '@/services/records/types';

import { useRecordStore } from './useRecordStore';
import { useWatched } from './useWatched';

export function useRecord<K extends Kind>(kind: K, key: string): Held<K> | undefined {
  const store = useRecordStore();
  return useWatched(store?.state, () => store?.get(kind, key));
}
