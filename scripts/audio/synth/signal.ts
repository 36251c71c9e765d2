// Runs of samples, and their levels.
export const sampleRate = 48_000;

export type Signal = Float32Array;

export const toSamples = (seconds: number) => Math.round(seconds * sampleRate);
export const toDb = (gain: number) => 20 * Math.log10(gain);
export const fromDb = (db: number) => Math.exp((db * Math.LN10) / 20);

export function render(seconds: number, sampleAt: (time: number) => number): Signal {
  const signal = new Float32Array(toSamples(seconds));
  for (let index = 0; index < signal.length; index++) signal[index] = sampleAt(index / sampleRate);
  return signal;
}

export function rms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

export function peak(signal: Signal): number {
  return signal.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
}

export function amplified(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

/** Adds `sound` to `target`. Whatever runs off the end comes back in at the start. */
export function mixInto(target: Signal, sound: Signal, at: number, gain = 1): void {
  const first = toSamples(at);
  for (let index = 0; index < sound.length; index++) {
    const to = (first + index) % target.length;
    target[to] = (target[to] ?? 0) + (sound[index] ?? 0) * gain;
  }
}

/** Rises smoothly from 0 to 1 as `position` does, and is level on either side. */
export function ease(position: number): number {
  return position <= 0 ? 0 : position >= 1 ? 1 : (1 - Math.cos(Math.PI * position)) / 2;
}

/** Turns a pitch, given once a sample, into a running phase. */
export function phasor(): (hz: number) => number {
  let phase = 0;
  return (hz) => (phase += (2 * Math.PI * hz) / sampleRate);
}
