// The words on screen at any moment of a sitting.
import { breathWords } from '@middlewater/core/meditationScript';
import type { Timeline } from '@middlewater/core/meditationTimeline';

const lingerSeconds = 8;
const shownByTheOrb: readonly string[] = Object.values(breathWords);

/** A cue stays a while for a slow reader, and then leaves the screen quiet. */
export function captionAt({ cues }: Timeline, elapsed: number) {
  const cue = cues.findLast(({ at, text }) => at <= elapsed && !shownByTheOrb.includes(text));
  return cue && elapsed < cue.at + cue.seconds + lingerSeconds ? cue.text : undefined;
}
