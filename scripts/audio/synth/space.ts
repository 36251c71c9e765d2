// Reverberation from damped echoes of unrelated lengths: a small room for the voice, a wood for the birds.
import { toSamples, type Signal } from './signal';

interface Space {
  /** How long the echoes take to fall by 60 dB. */
  seconds: number;
  wet: number;
  /** Stretches every echo. Sizes a little apart for each ear give width. */
  size: number;
}

const echoSeconds = [0.0113, 0.0149, 0.0181, 0.0233, 0.0277, 0.0317, 0.0379, 0.0431];

function echo(delay: number, decaySeconds: number): (sample: number) => number {
  const line = new Float32Array(toSamples(delay));
  const feedback = 0.001 ** (delay / decaySeconds);
  let position = 0;
  let dulled = 0;
  return (sample) => {
    dulled += 0.7 * ((line[position] ?? 0) - dulled);
    line[position] = sample - feedback * dulled;
    position = (position + 1) % line.length;
    return dulled;
  };
}

export function inSpace(sound: Signal, { seconds, wet, size }: Space): Signal {
  const echoes = echoSeconds.map((delay) => echo(delay * size, seconds));
  const withTail = new Float32Array(sound.length + toSamples(seconds));
  withTail.set(sound);
  return withTail.map(
    (dry) => dry + (wet * echoes.reduce((sum, next) => sum + next(dry), 0)) / echoes.length,
  );
}
