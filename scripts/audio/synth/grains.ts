// The two smallest sounds, from which rain, foam, brooks and crackles are built.
import type { Chance } from './chance';
import { bandPass, lowPass } from './filters';
import { amplified, ease, peak, phasor, render, type Signal } from './signal';

/** A tap: a burst of noise that rings briefly at `hz`. A higher `q` sounds harder and more hollow. */
export function tap(chance: Chance, hz: number, decaySeconds: number, q: number): Signal {
  const body = bandPass(hz, q);
  const soften = lowPass(Math.min(hz * 2.5, 16_000));
  const sound = render(6 * decaySeconds + (2 * q) / hz, (time) =>
    soften(body(chance.noise() * Math.exp(-time / decaySeconds))),
  );
  return amplified(sound, 1 / peak(sound));
}

/** Air trapped in water: a tone that rises as the bubble nears the surface. Small ones die sooner. */
export function bubble(hz: number, rise: number): Signal {
  const damping = 0.043 * hz + 0.0014 * hz ** 1.5;
  const phase = phasor();
  return render(7 / damping, (time) => {
    const level = ease((time * hz) / 2) * Math.exp(-damping * time);
    return level * Math.sin(phase(hz * (1 + rise * damping * time)));
  });
}
