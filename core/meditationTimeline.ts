// Spreads a script over the chosen length, and says what is due at any moment of it.
import { breathPhases, breathSeconds, type BreathPace } from './breathing';
import {
  breathWords,
  middleCues,
  type MeditationScript,
  type VoiceClip,
  type VoiceTable,
} from './meditationScript';

export const minMinutes = 5;
export const maxMinutes = 90;
export const minutesStep = 5;

interface Line extends VoiceClip {
  text: string;
}

export interface TimedCue extends Line {
  /** Seconds into the sitting. `start` is the place to seek to in the audio file. */
  at: number;
}

export interface Timeline {
  /** In order, never overlapping. */
  cues: TimedCue[];
  /** The full length in seconds: the timer ends and the bell rings. */
  bellAt: number;
}

const firstCueAt = 3;
const shortPause = 3.5;
const shortestSilence = 8;
const quietBeforeBell = 6;
const pauseAroundCounting = 1;
const countedBreathsInARow = 4;
const fadeInSeconds = 4;
const fadeOutSeconds = 8;
/** Cues grow with the root of the time: about 9 in five minutes and 48 in ninety. */
const cuesPerRootSecond = 0.66;

export function clampMinutes(minutes: number): number {
  if (Number.isNaN(minutes)) return minMinutes;
  return Math.min(maxMinutes, Math.max(minMinutes, Math.round(minutes / minutesStep) * minutesStep));
}

export function buildTimeline(
  { script, voice }: { script: MeditationScript; voice: VoiceTable },
  minutes: number,
): Timeline {
  const bellAt = clampMinutes(minutes) * 60;
  const opening = inTurn(linesOf(voice, script.opening), firstCueAt, () => shortPause);
  const closingLines = linesOf(voice, script.closing);
  const closingAt = bellAt - quietBeforeBell - spoken(closingLines) - shortPause * (closingLines.length - 1);
  const closing = inTurn(closingLines, closingAt, () => shortPause);

  const openingEnd = Math.max(firstCueAt, ...opening.map(endOf));
  const guidance = spreadMiddle(script, voice, openingEnd, closingAt);
  const middle = script.pace ? withCounting(guidance, script.pace, voice, openingEnd, closingAt) : guidance;
  return { cues: [...opening, ...middle, ...closing], bellAt };
}

/** The cue being spoken, or nothing during a silence. */
export function cueAt(timeline: Timeline, elapsed: number): TimedCue | undefined {
  const cue = latestCueAt(timeline, elapsed);
  return cue && elapsed < endOf(cue) ? cue : undefined;
}

/** The last cue to have begun, so that a caption can stay up for a slow reader. */
export function latestCueAt({ cues }: Timeline, elapsed: number): TimedCue | undefined {
  return cues.findLast((cue) => cue.at <= elapsed);
}

/** The soundscape's level, 0 to 1: it rises at the start and is gone as the bell rings. */
export function fadeAt({ bellAt }: Timeline, elapsed: number): number {
  const ramp = Math.max(0, Math.min(1, elapsed / fadeInSeconds, (bellAt - elapsed) / fadeOutSeconds));
  return ramp * ramp * (3 - 2 * ramp);
}

function spreadMiddle(script: MeditationScript, voice: VoiceTable, from: number, to: number): TimedCue[] {
  const shortest = script.pace ? 2 * breathSeconds(script.pace) : shortestSilence;
  const spareWith = (lines: Line[]) => to - from - spoken(lines) - shortest * (lines.length + 1);

  let lines = linesOf(voice, middleCues(script, Math.floor(cuesPerRootSecond * Math.sqrt(to - from))));
  while (spareWith(lines) < 0 && lines.length > script.middle.length) {
    lines = linesOf(voice, middleCues(script, lines.length - 1));
  }

  // The spare time is shared along a ramp, so that the last silence gets four times the first one's share.
  const evenShare = spareWith(lines) / (lines.length + 1);
  const silenceBefore = (index: number) => shortest + evenShare * (0.4 + (1.2 * index) / lines.length);
  return inTurn(lines, from + silenceBefore(0), (index) => silenceBefore(index + 1));
}

/** Moves each cue to the start of a breath, and counts the first whole breaths of each silence aloud. */
function withCounting(
  guidance: TimedCue[],
  pace: BreathPace,
  voice: VoiceTable,
  from: number,
  to: number,
): TimedCue[] {
  const breath = breathSeconds(pace);
  const nextBreath = (time: number) => Math.ceil(time / breath) * breath;

  const countBetween = (after: number, before = to) => {
    const first = nextBreath(after + pauseAroundCounting);
    const length = Math.min(countedBreathsInARow, Math.floor((before - first) / breath));
    return Array.from({ length }, (_, index) => first + index * breath).flatMap((at) =>
      breathPhases(pace).map(({ phase, start }) => ({
        ...lineOf(voice, breathWords[phase]),
        at: at + start,
      })),
    );
  };

  const onBreath = guidance.map((cue) => ({ ...cue, at: nextBreath(cue.at) }));
  return [
    ...countBetween(from, onBreath[0]?.at),
    ...onBreath.flatMap((cue, index) => [cue, ...countBetween(endOf(cue), onBreath[index + 1]?.at)]),
  ];
}

function inTurn(lines: Line[], from: number, pauseAfter: (index: number) => number): TimedCue[] {
  let next = from;
  return lines.map((line, index) => {
    const at = next;
    next += line.seconds + pauseAfter(index);
    return { ...line, at };
  });
}

function lineOf(voice: VoiceTable, text: string): Line {
  const clip = voice[text];
  if (!clip) throw new Error(`There is no audio for the cue "${text}".`);
  return { text, ...clip };
}

function linesOf(voice: VoiceTable, texts: string[]): Line[] {
  return texts.map((text) => lineOf(voice, text));
}

function spoken(lines: Line[]): number {
  return lines.reduce((total, line) => total + line.seconds, 0);
}

function endOf(cue: TimedCue): number {
  return cue.at + cue.seconds;
}
