// After a restore of the server, only a sync shows that this phone holds the one copy. So signing out waits for one.
import type { Sync } from '@/services/sync/sync';

export type SignOutCheck = 'checking' | 'passed' | 'failed';

// Requests on a dead connection take far longer to give up, and someone may need to hand the phone over now.
const patienceMs = 5_000;

/** Starts a sync, and reports on it and on later ones until the function that it gives is called. */
export function checkBeforeSignOut(sync: Sync, report: (check: SignOutCheck) => void) {
  const timer = setTimeout(() => report('failed'), patienceMs);
  // `syncing` holds until a round that begins after this call has ended.
  void sync.now();
  const unsubscribe = sync.state.subscribe(({ syncing, problem }) => {
    if (syncing) return;
    clearTimeout(timer);
    report(problem ? 'failed' : 'passed');
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Null unless the check has failed. */
export function describeDoubt(check: SignOutCheck, needsCode: boolean) {
  if (check !== 'failed') return null;
  const advice = needsCode ? 'sign in again first' : 'stay signed in until it has synced';
  return `We couldn't check that your account has everything on this phone. To be sure, ${advice}.`;
}
