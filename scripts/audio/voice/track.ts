// Lays a session's cues end to end, evenly loud and with silence between, and notes where each one lies.
import { join } from 'node:path';

import type { VoiceTable } from '@middlewater/core/meditationScript';

import { decodeMono } from '../ffmpeg';
import { speak } from './festival';
import { cueFileName, findRecordings } from './recordings';
import { amplified, mixInto, rms, sampleRate, toSamples, type Signal } from '../synth/signal';
import { inSpace } from '../synth/space';

/** Room for a player that pauses late. */
const secondsBetweenCues = 2;
/** Room for a player that seeks late. It counts as part of the cue. */
const leadInSeconds = 0.15;

const trimEnd =
  'areverse,silenceremove=start_periods=1:start_threshold=-52dB:start_silence=0.06,afade=d=0.02';
const trim = `highpass=80,${trimEnd},${trimEnd}`;
/** More chest, less of the synthesiser's buzz and hiss, and no syllable that jumps out. */
const soften = [
  'bass=g=2:f=250',
  'equalizer=f=3200:t=o:w=1.3:g=-3',
  'treble=g=-6:f=6000',
  'lowpass=8500',
  'acompressor=threshold=-26dB:ratio=2:attack=8:release=150',
].join();
const smallRoom = { seconds: 0.35, wet: 0.3, size: 1 };

function loadCues(texts: string[], recordingsFolder: string) {
  const recordings = findRecordings(recordingsFolder, texts);
  const unrecorded = texts.filter((text) => !recordings.has(text));
  const spokenFolder = speak(unrecorded.map((text) => ({ text, fileName: cueFileName(text) })));

  return texts.map((text) => {
    const recording = recordings.get(text);
    const sound = recording
      ? decodeMono(recording, trim)
      : inSpace(decodeMono(join(spokenFolder, cueFileName(text)), `${soften},${trim}`), smallRoom);
    return { text, sound: amplified(sound, 0.08 / speakingLevel(sound)) };
  });
}

/** The level with the pauses left out, so that a cue of many short sentences is no louder than the rest. */
function speakingLevel(sound: Signal): number {
  const floor = rms(sound) / 20;
  return rms(sound.filter((sample) => Math.abs(sample) > floor));
}

export function voiceTrack(texts: string[], recordingsFolder: string): { track: Signal; table: VoiceTable } {
  let end = 0;
  const cues = loadCues(texts, recordingsFolder).map(({ text, sound }) => {
    const clip = { start: end, seconds: Math.ceil((leadInSeconds + sound.length / sampleRate) * 10) / 10 };
    end = Math.ceil(end + clip.seconds + secondsBetweenCues);
    return { text, sound, clip };
  });

  const track = new Float32Array(toSamples(end));
  for (const { sound, clip } of cues) mixInto(track, sound, clip.start + leadInSeconds);
  return { track, table: Object.fromEntries(cues.map(({ text, clip }) => [text, clip])) };
}
