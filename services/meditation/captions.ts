// The words on screen at any moment of a sitting.
import { breathWords } from '@middlewater/core/meditationScript';
import { latestCueAt, type Timeline } from '@middlewater/core/meditationTimeline';

const lingerSeconds = 8;
const shownByTheOrb: readonly string[] = Object.values(breathWords);

/** A cue stays a while for a slow reader, and then leaves the screen quiet. */
export function captionAt(timeline: Timeline, elapsed: number) {
  const cues = timeline.cues.filter(({ text }) => !shownByTheOrb.includes(text));
  const cue = latestCueAt({ ...timeline, cues }, elapsed);
  return cue && elapsed < cue.at + cue.seconds + lingerSeconds ? cue.text : undefined;
}
