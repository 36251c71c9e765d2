// Screens that are out of sight catch up together once changes have paused, in a render that gives way to a tap.
import { startTransition } from 'react';

const pauseMs = 1000;
const behind = new Set<() => void>();
let changedAt = 0;

function catchUpIfPaused() {
  const waitMs = changedAt + pauseMs - performance.now();
  if (waitMs > 0) return void setTimeout(catchUpIfPaused, waitMs);
  // React joins these into one render. Given them all in one call, it warns of tearing, which useWatched prevents.
  for (const catchUp of behind) startTransition(catchUp);
  behind.clear();
}

export function catchUpLater(catchUp: () => void) {
  changedAt = performance.now();
  if (behind.size === 0) setTimeout(catchUpIfPaused, pauseMs);
  behind.add(catchUp);
}
