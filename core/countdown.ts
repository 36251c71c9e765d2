// A countdown that goes by the clock, so that late or missed ticks can't slow it. Instants are in milliseconds.
interface Countdown {
  /** What had passed before the present run. */
  bankedMs: number;
  runningSince: number | null;
}

export const unstarted: Countdown = { bankedMs: 0, runningSince: null };

/** A clock that is set back takes nothing from earlier runs. */
export const elapsedMs = ({ bankedMs, runningSince }: Countdown, now: number) =>
  bankedMs + Math.max(0, now - (runningSince ?? now));

export const runFrom = (countdown: Countdown, now: number): Countdown => ({
  bankedMs: elapsedMs(countdown, now),
  runningSince: now,
});

export const pauseAt = (countdown: Countdown, now: number): Countdown => ({
  bankedMs: elapsedMs(countdown, now),
  runningSince: null,
});
