// How long a looping sound really played between two readings of it.
export interface LoopReading {
  /** The clock, in seconds. */
  at: number;
  /** Seconds into the loop. */
  position: number;
}

const toleranceSeconds = 1;

/** The clock counts laps that nobody saw. Where the position contradicts it, the sound stopped unannounced. */
export function heardBetween(before: LoopReading, after: LoopReading, loopSeconds: number): number {
  if (!(loopSeconds > 0)) return 0;
  const withinLoop = (seconds: number) => ((seconds % loopSeconds) + loopSeconds) % loopSeconds;
  const passed = after.at - before.at;
  const moved = withinLoop(after.position - before.position);
  const apart = withinLoop(passed - moved);
  const agree = Math.min(apart, loopSeconds - apart) <= toleranceSeconds;
  return agree ? passed : Math.min(moved, passed);
}
