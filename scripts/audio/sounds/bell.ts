// A small bowl, softly struck: five inharmonic partials, each a slowly beating pair, the high ones dying first.
import { ease, render, type Signal } from '../synth/signal';

const lowestHz = 330;
const partials = [
  { ratio: 1, gain: 1, decaySeconds: 2.2, beatHz: 0.9 },
  { ratio: 2.76, gain: 0.5, decaySeconds: 1.5, beatHz: 1.6 },
  { ratio: 5.18, gain: 0.18, decaySeconds: 0.9, beatHz: 2.3 },
  { ratio: 8.16, gain: 0.06, decaySeconds: 0.5, beatHz: 3.1 },
  { ratio: 11.66, gain: 0.02, decaySeconds: 0.28, beatHz: 4.2 },
];

export function bell(seconds: number): Signal[] {
  // The beats reach the two ears out of step, so the sound seems to turn.
  return [-0.6, 0.6].map((turn) =>
    render(seconds, (time) => {
      const tone = (hz: number, offset = 0) => Math.sin(2 * Math.PI * hz * time + offset);
      const ringing = partials.reduce((sum, { ratio, gain, decaySeconds, beatHz }) => {
        const pair = tone(lowestHz * ratio) + 0.45 * tone(lowestHz * ratio + beatHz, turn);
        return sum + gain * Math.exp(-time / decaySeconds) * pair;
      }, 0);
      return 0.2 * ease(time / 0.015) * ease((seconds - time) / 2) * ringing;
    }),
  );
}
