// Decodes the committed audio, prints its figures, and fails if one misses its target.
import { statSync } from 'node:fs';

import { soundscapeIds, type SoundscapeId } from '@middlewater/core/media';

import { meditations } from '@/content/meditations';
import type { MeditationSession } from '@/types/meditation';

import { decode, decodeMono, loudness } from './ffmpeg';
import { bundledSession, servedPath, sounds, voiceFormat } from './files';
import { aacFrame } from './loop';
import { crest, cueFit, octaveLevels, seam, slowSwing, transientsPerSecond } from './measure';
import { sampleRate, toSamples, type Signal } from './synth/signal';

/** The figure for the table. A miss is marked there, and fails the command. */
function held(value: number, { min = -Infinity, max = Infinity }): number | string {
  const rounded = Math.round(value * 10) / 10;
  if (value >= min && value <= max) return rounded;
  process.exitCode = 1;
  return `MISS: ${rounded} is not within ${min} to ${max}`;
}

function levelFigures(channels: Signal[], target: number) {
  const { lufs, truePeak } = loudness(channels);
  return { LUFS: held(lufs, { min: target - 1, max: target + 1 }), dBTP: held(truePeak, { max: -2 }) };
}

/** Each figure is that of the worse ear. */
function soundscapeFigures(id: SoundscapeId) {
  const { path, seconds, lufs } = sounds[id];
  const channels = decode(path, 2);
  const seams = channels.map(seam);
  const mono = decodeMono(path);
  return {
    seconds: held(mono.length / sampleRate, { min: 60 }),
    padding: held(Math.abs(mono.length - toSamples(seconds)) + (mono.length % aacFrame), { max: 0 }),
    ...levelFigures(channels, lufs),
    swing: held(Math.min(...channels.map(slowSwing)), { min: id === 'ocean' ? 10 : 2.5 }),
    crest: held(Math.min(...channels.map(crest)), { min: 20 }),
    transients: held(Math.min(...channels.map(transientsPerSecond)), {}),
    'seam click': held(Math.max(...seams.map(({ click }) => click)), { max: 8 }),
    'seam dip': held(Math.max(...seams.map(({ dip }) => dip)), { max: 2 }),
    'octaves, 63 Hz to 16 kHz': octaveLevels(mono).map(Math.round).join(' '),
  };
}

function sessionFigures({ id, voice }: MeditationSession) {
  const track = decodeMono(servedPath(id));
  const { faintestCue, loudestGap } = cueFit(track, voice);
  return {
    cues: Object.keys(voice).length,
    seconds: Math.round(track.length / sampleRate),
    ...levelFigures([track], voiceFormat.lufs),
    'faintest cue': held(faintestCue, { min: -30 }),
    'loudest gap': held(loudestGap, { max: -60 }),
  };
}

console.table(Object.fromEntries(soundscapeIds.map((id) => [id, soundscapeFigures(id)])));
console.table(Object.fromEntries(meditations.map((session) => [session.id, sessionFigures(session)])));
console.table({
  bell: levelFigures(decode(sounds.bell.path, 2), sounds.bell.lufs),
  'room-tone': levelFigures(decode(sounds['room-tone'].path, 1), sounds['room-tone'].lufs),
});

const paths = [...Object.values(sounds), bundledSession]
  .map(({ path }) => path)
  .concat(meditations.map(({ id }) => servedPath(id)));
const megabytes = paths.reduce((total, path) => total + statSync(path).size, 0) / 1e6;
console.log(`MB in all: ${held(megabytes, { max: 15 })}`);
