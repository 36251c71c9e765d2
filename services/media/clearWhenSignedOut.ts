// Downloads leave with the account, since they show what was listened to.
import type { Session } from '@/services/session/session';
import type { MediaCache } from '@/types/audio';

/** Watches until the function that it gives is called. */
export function clearWhenSignedOut({ state, onWipe }: Session, mediaCache: Pick<MediaCache, 'clear'>) {
  // A kill can come between the wipe and its listeners. If this fails too, the next launch tries again.
  async function clearLeftovers() {
    if (state.getState().status === 'signedOut') await mediaCache.clear();
  }
  const check = () => void clearLeftovers().catch(() => undefined);

  check();
  const stops = [state.subscribe(check), onWipe(mediaCache.clear)];
  return () => stops.forEach((stop) => stop());
}
