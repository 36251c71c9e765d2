// From 0 to 1 while a new phone downloads the account, and otherwise null. Later syncs render nothing here.
import { useRecordStore } from './useRecordStore';
import { useSessionState } from './useSessionState';
import { useWatched } from './useWatched';

export function useFirstDownload(): number | null {
  const store = useRecordStore();
  const sync = useSessionState((state) => store && state.sync);
  return useWatched(sync?.state, () => sync?.state.getState().firstDownload ?? null);
}
