// A record's Replaced versions, for a screen that shows them. Being shown ends the record's conflict.
import type { Kind } from '@middlewater/core/records/kinds';
import { useEffect } from 'react';

import { useRecordStore } from './useRecordStore';
import { useReplacedVersions } from './useReplacedVersions';

export function useHistoryOnShow<K extends Kind>(kind: K, key: string) {
  const store = useRecordStore();
  const versions = useReplacedVersions(kind, key);
  useEffect(() => {
    // If the mark can't be stored, the conflict only goes on showing.
    if (versions.some(({ seen }) => !seen)) store?.markHistorySeen(kind, key).catch(() => undefined);
  }, [store, kind, key, versions]);
  return versions;
}
