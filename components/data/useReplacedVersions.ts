// An entry's Replaced versions, newest first. With no key, those of the whole kind, deleted entries too.
import type { Kind } from '@middlewater/core/records/kinds';
import { useMemo } from 'react';

import type { Replaced } from '@/services/records/types';

import { useRecords } from './useRecords';
import { useRecordStore } from './useRecordStore';

export function useReplacedVersions<K extends Kind>(kind: K, key?: string): readonly Replaced<K>[] {
  const store = useRecordStore();
  const all = useRecords('replaced-versions');
  return useMemo(
    () => (store && all.length > 0 ? store.replacedVersions(kind, key) : []),
    [store, all, kind, key],
  );
}
