// Seeded chance, in the shapes that natural sounds need.
import { randomExponential, randomLcg, randomNormal } from 'd3-random';

import { ease } from './signal';

export type Curve = (time: number) => number;
export type Chance = ReturnType<typeof createChance>;

export function createChance(seed: number) {
  const next = randomLcg(seed);
  const normal = randomNormal.source(next)();
  const wait = randomExponential.source(next)(1);
  const between = (low: number, high: number) => low + (high - low) * next();

  return {
    between,
    noise: () => 2 * next() - 1,
    /** Evenly spread by octave. */
    pitch: (lowHz: number, highHz: number) => lowHz * (highHz / lowHz) ** next(),
    /** About 1, mostly smaller and now and then much larger, but never enough to startle. */
    size: (spread: number) => Math.exp(spread * Math.min(normal(), between(2, 2.6))),

    /** Moments that fall independently, `perSecond` of them on average. */
    times(seconds: number, perSecond: Curve): number[] {
      const times = [];
      for (let at = wait() / perSecond(0); at < seconds; at += wait() / perSecond(at)) times.push(at);
      return times;
    },

    /** Wanders between −1 and 1, turning about every `turnSeconds`, and meets itself after `seconds`. */
    drift(seconds: number, turnSeconds: number): Curve {
      const knots = Array.from({ length: Math.ceil(seconds / turnSeconds) }, () => between(-1, 1));
      const knot = (index: number) => knots[index % knots.length] ?? 0;
      return (time) => {
        const position = (time / seconds) * knots.length;
        const index = Math.floor(position);
        return knot(index) + (knot(index + 1) - knot(index)) * ease(position - index);
      };
    },
  };
}
