// The records of a kind, oldest first. The array and its items keep their identity until they change.
import type { DayRange } from '@middlewater/core/days';
import type { Kind } from '@middlewater/core/records/kinds';
import { useMemo } from 'react';

import type { Held } from '@/services/records/types';

import { useRecordStore } from './useRecordStore';
import { useWatched } from './useWatched';

const none: readonly never[] = [];

export function useRecords<K extends Kind>(kind: K, range?: DayRange): readonly Held<K>[] {
  const store = useRecordStore();
  const { from, to } = range ?? {};
  const read = useMemo(
    () => store?.listReader(kind, from && to ? { from, to } : undefined) ?? (() => none),
    [store, kind, from, to],
  );
  return useWatched(store?.state, read);
}
