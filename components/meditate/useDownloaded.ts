// Whether a session or soundscape is on this phone, looked up each time the screen comes into view.
import { mediaIds, type MediaId } from '@middlewater/core/media';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLibrary } from './useLibrary';

export function useDownloaded() {
  const library = useLibrary();
  const isFocused = useIsFocused();
  const [missing, setMissing] = useState<readonly MediaId[]>(mediaIds);
  useEffect(() => {
    if (isFocused) library.missing().then(setMissing, () => setMissing(mediaIds));
  }, [isFocused, library]);
  return (id: MediaId) => !missing.includes(id);
}
