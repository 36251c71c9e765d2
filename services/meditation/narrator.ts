// Speaks each cue when its time comes, from the one file that holds them all.
import { cueAt, type TimedCue, type Timeline } from '@middlewater/core/meditationTimeline';

import type { Track } from '@/types/audio';

/** A cue noticed this late is still said from its first word. */
const graceSeconds = 1;
/** Allows for a slow seek, and is well inside the two seconds of silence that follow each cue. */
const overrunSeconds = 0.6;

export function createNarrator(voice: Track, timeline: Timeline) {
  let speaking: { cue: TimedCue; until: number } | undefined;

  function hush() {
    speaking = undefined;
    voice.pause();
  }

  async function say(cue: TimedCue, elapsed: number) {
    const skipped = elapsed - cue.at < graceSeconds ? 0 : elapsed - cue.at;
    const turn = { cue, until: elapsed + cue.seconds - skipped + overrunSeconds };
    speaking = turn;
    await voice.seek(cue.start + skipped);
    if (speaking === turn) voice.play();
  }

  return {
    hush,
    setVolume: voice.setVolume,

    follow(elapsed: number) {
      const due = cueAt(timeline, elapsed);
      // A cue that the phone refuses still has its caption.
      if (due && due !== speaking?.cue) say(due, elapsed).catch(() => undefined);
      else if (speaking && elapsed >= speaking.until) hush();
    },

    release() {
      speaking = undefined;
      voice.release();
    },
  };
}
