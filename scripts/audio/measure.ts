// Figures that tell a place from static, and a clean loop from one that clicks or dips.
import type { VoiceTable } from '@middlewater/core/meditationScript';

import { highPass, lowPass } from './synth/filters';
import { peak, rms, sampleRate, toDb, toSamples, type Signal } from './synth/signal';

const octavesHz = [63, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000];

function levels(signal: Signal, seconds: number): number[] {
  const size = toSamples(seconds);
  return Array.from({ length: Math.floor(signal.length / size) }, (_, index) =>
    toDb(rms(signal.subarray(index * size, (index + 1) * size))),
  );
}

/** Loud seconds over quiet ones, in dB: the 90th percentile against the 10th. */
export function slowSwing(signal: Signal): number {
  const sorted = levels(signal, 1).sort((a, b) => a - b);
  const tenth = Math.floor(sorted.length / 10);
  const usual = sorted.slice(tenth, sorted.length - tenth);
  return Math.max(...usual) - Math.min(...usual);
}

export function crest(signal: Signal): number {
  return toDb(peak(signal) / rms(signal));
}

/** How often the sound above 1 kHz jumps by 6 dB from one 5 ms to the next. */
export function transientsPerSecond(signal: Signal): number {
  const treble = highPass(1000);
  const all = levels(
    signal.map((sample) => treble(sample)),
    0.005,
  );
  return (
    all.filter((level, index) => level - (all[index - 1] ?? level) > 6).length / (signal.length / sampleRate)
  );
}

/** Each octave's level against the whole, in dB. */
export function octaveLevels(signal: Signal): number[] {
  const whole = rms(signal);
  const butterworth = [0.541, 1.307];
  return octavesHz.map((hz) => {
    const filters = butterworth.flatMap((q) => [highPass(hz / Math.SQRT2, q), lowPass(hz * Math.SQRT2, q)]);
    return toDb(
      rms(signal.map((sample) => filters.reduce((value, filter) => filter(value), sample))) / whole,
    );
  });
}

/**
 * Plays the end into the start. `click` is the step across the join over the usual step beside it, and `dip` is
 * how far the 10 ms on either side fall below the quietest 10 ms of the second around them. Both are in dB.
 */
export function seam(signal: Signal): { click: number; dip: number } {
  const across = (seconds: number) =>
    Float32Array.from([...signal.subarray(-toSamples(seconds)), ...signal.subarray(0, toSamples(seconds))]);

  const steps = across(0.01).map((sample, index, all) => sample - (all[index - 1] ?? sample));
  const around = levels(across(0.5), 0.01);
  const atJoin = around.splice(around.length / 2 - 5, 10).slice(4, 6);
  return {
    click: toDb(peak(steps.subarray(steps.length / 2 - 1, steps.length / 2 + 2)) / rms(steps)),
    dip: Math.max(0, Math.min(...around) - Math.min(...atJoin)),
  };
}

/** The level of the faintest cue and the peak of the loudest gap, in dBFS: speech belongs in cues alone. */
export function cueFit(signal: Signal, table: VoiceTable): { faintestCue: number; loudestGap: number } {
  const gaps = signal.slice();
  const cueLevels = Object.values(table).map(({ start, seconds }) => {
    const [from, to] = [toSamples(start), toSamples(start + seconds)];
    gaps.fill(0, from, to);
    return toDb(rms(signal.subarray(from, to)));
  });
  return { faintestCue: Math.min(...cueLevels), loudestGap: toDb(peak(gaps)) };
}
