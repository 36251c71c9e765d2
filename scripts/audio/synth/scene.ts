// A stereo loop with no seam: events and filters carry on round from its end to its start.
import { createChance, type Chance } from './chance';
import { mixInto, render, sampleRate, toSamples, type Signal } from './signal';

export interface Scene {
  seconds: number;
  chance: Chance;
  channels: [Signal, Signal];
}

interface Placing {
  at: number;
  gain: number;
  /** From −1 on the left to 1 on the right. */
  pan: number;
}

const secondsBetweenEars = 0.0003;

export function createScene(seconds: number, seed: number): Scene {
  const silence = () => new Float32Array(toSamples(seconds));
  return { seconds, chance: createChance(seed), channels: [silence(), silence()] };
}

/** Puts in a sound from one spot or, given another take of it for the right ear, from a wide area. */
export function place({ channels }: Scene, { at, gain, pan }: Placing, left: Signal, right = left): void {
  const angle = ((pan + 1) * Math.PI) / 4;
  mixInto(channels[0], left, at + secondsBetweenEars * Math.max(0, pan), gain * Math.cos(angle));
  mixInto(channels[1], right, at + secondsBetweenEars * Math.max(0, -pan), gain * Math.sin(angle));
}

/** Strews sounds of uneven size all round the listener. */
export function scatter(
  scene: Scene,
  { perSecond, gain, spread }: { perSecond: (time: number) => number; gain: number; spread: number },
  makeSound: () => Signal,
): void {
  const { chance, seconds } = scene;
  for (const at of chance.times(seconds, perSecond)) {
    place(scene, { at, gain: gain * chance.size(spread), pan: chance.between(-0.85, 0.85) }, makeSound());
  }
}

/** Lays continuous noise under everything, shaped apart for each ear. */
export function addBed(scene: Scene, makeShaper: () => (noise: number, time: number) => number): void {
  for (const channel of scene.channels) {
    const noise = render(scene.seconds, scene.chance.noise);
    const shape = makeShaper();
    // Running the last second first leaves the filters as they will be when the loop comes round.
    noise
      .subarray(-sampleRate)
      .forEach((sample, index) => shape(sample, scene.seconds - 1 + index / sampleRate));
    mixInto(
      channel,
      noise.map((sample, index) => shape(sample, index / sampleRate)),
      0,
    );
  }
}
