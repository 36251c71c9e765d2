// How a person likes to listen. Length and screen are kept for each session, and the rest for all of them.
import { mayOpen } from '@middlewater/core/access';
import type { SessionId, SoundscapeId } from '@middlewater/core/media';
import { clampMinutes } from '@middlewater/core/meditationTimeline';

import type { MeditationSession } from '@/types/meditation';

import type { Volumes } from './sitting';

export const loudestLevel = 10;

export interface Choices {
  minutes: number;
  screenOn: boolean;
  soundscape: SoundscapeId | null;
  /** From 0, which is off, to `loudestLevel`. */
  voiceLevel: number;
  soundscapeLevel: number;
  captions: boolean;
}

type OfOneSession = 'minutes' | 'screenOn';

export interface Remembered extends Partial<Omit<Choices, OfOneSession>> {
  sessions?: Partial<Record<SessionId, Pick<Choices, OfOneSession>>>;
}

const usual = { soundscape: 'ocean', voiceLevel: 9, soundscapeLevel: 8, captions: true } as const;

export function choicesFor(
  session: MeditationSession,
  { sessions, ...shared }: Remembered = {},
  premium = false,
): Choices {
  const { minutes = session.defaultMinutes, screenOn = !session.isForSleep } = sessions?.[session.id] ?? {};
  const chosen = { ...usual, ...shared, minutes: clampMinutes(minutes), screenOn };
  const isLocked = chosen.soundscape && !mayOpen(premium, { type: 'media', id: chosen.soundscape });
  return isLocked ? { ...chosen, soundscape: usual.soundscape } : chosen;
}

export function remember(
  session: MeditationSession,
  before: Remembered | undefined,
  change: Partial<Choices>,
): Remembered {
  const present = choicesFor(session, before);
  const { minutes = present.minutes, screenOn = present.screenOn, ...shared } = change;
  return { ...before, ...shared, sessions: { ...before?.sessions, [session.id]: { minutes, screenOn } } };
}

/** Squared, so that the steps sound even. */
const volumeAt = (level: number) => (level / loudestLevel) ** 2;

export const volumesFor = (session: MeditationSession, choices: Choices): Volumes => ({
  voice: volumeAt(choices.voiceLevel),
  loop: volumeAt(choices.soundscapeLevel),
  // No louder than what went before, yet heard with everything else off, and too soft to wake a sleeper.
  bell: volumeAt(Math.max(4, choices.voiceLevel, choices.soundscapeLevel)) * (session.isForSleep ? 0.25 : 1),
});
