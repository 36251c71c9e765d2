// The words of a guided session, and which of them are said when there is time for only so many.
import { breathPhases, type BreathPace, type BreathPhase } from './breathing';

export interface MeditationScript {
  opening: string[];
  /** Stages, in order. A stage's first cue is always said, and the rest follow as time allows. */
  middle: string[][];
  /** Cues that make sense anywhere. They fill a long sitting and are the only ones that repeat. */
  reminders: string[];
  closing: string[];
  pace?: BreathPace;
}

/** Where a cue lies in its session's audio file, in seconds. */
export interface VoiceClip {
  start: number;
  seconds: number;
}

/** A session's clips, by their words. */
export type VoiceTable = Record<string, VoiceClip>;

export const breathWords: Record<BreathPhase, string> = {
  in: 'Breathe in.',
  hold: 'Hold.',
  out: 'Breathe out.',
  rest: 'Rest.',
};

/** Every cue that the session's audio file must hold. */
export function scriptCues({ opening, middle, reminders, closing, pace }: MeditationScript): string[] {
  const counts = pace ? breathPhases(pace).map(({ phase }) => breathWords[phase]) : [];
  return [...opening, ...middle.flat(), ...reminders, ...closing, ...counts];
}

/** `count` cues for the middle, shared evenly between the stages. No stage is ever left out. */
export function middleCues({ middle, reminders }: MeditationScript, count: number): string[] {
  const perStage = Math.max(1, count / middle.length);
  let remindersUsed = 0;

  return middle.flatMap((stage, index) => {
    const share = Math.round(perStage * (index + 1)) - Math.round(perStage * index);
    const own = stage.slice(0, share);
    const fillPerCue = (share - own.length) / own.length;

    return own.flatMap((cue, position) => {
      const length = Math.round(fillPerCue * (position + 1)) - Math.round(fillPerCue * position);
      const fill = Array.from({ length }).flatMap(() => reminders[remindersUsed++ % reminders.length] ?? []);
      return [cue, ...fill];
    });
  });
}
