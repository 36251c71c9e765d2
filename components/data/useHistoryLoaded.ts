// Whether everything stored on this phone can be read yet. Signed out, there is nothing to wait for.
import { useRecordStore } from './useRecordStore';
import { useWatched } from './useWatched';

export function useHistoryLoaded(): boolean {
  const store = useRecordStore();
  return useWatched(store?.state, () => !store || store.state.getState().history === 'whole');
}
