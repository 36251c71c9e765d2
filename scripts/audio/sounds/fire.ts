// Logs in a hearth: a low, flickering roar, with crackles in flurries, sap hissing and embers settling.
import type { Curve } from '../synth/chance';
import { bandPass, lowPass } from '../synth/filters';
import { tap } from '../synth/grains';
import { addBed, createScene, place, scatter, type Scene } from '../synth/scene';
import { fromDb, render, type Signal } from '../synth/signal';

export function fire(seconds: number): Signal[] {
  const scene = createScene(seconds, 41);
  const { chance } = scene;
  const blaze = chance.drift(seconds, 5);
  const about = (count: number) => (time: number) => count * fromDb(5 * blaze(time));
  const tick = () => tap(chance, chance.pitch(2200, 10_000), chance.between(0.0002, 0.0009), 1);
  const crackle = () => tap(chance, chance.pitch(1300, 7000), chance.between(0.0005, 0.002), 1.2);
  const ember = () => tap(chance, chance.pitch(400, 2600), chance.between(0.002, 0.008), 5);

  addFlames(scene, blaze);
  scatter(scene, { perSecond: about(36), gain: 0.02, spread: 0.9 }, tick);
  scatter(scene, { perSecond: about(4), gain: 0.1, spread: 0.48 }, crackle);
  for (const at of chance.times(seconds, about(0.7)))
    addFlurry(scene, at, { gain: 0.09, apart: 0.025 }, crackle);
  for (const at of chance.times(seconds, about(0.07)))
    addFlurry(scene, at, { gain: 0.04, apart: 0.07 }, ember);
  for (const at of chance.times(seconds, about(0.3))) addPop(scene, at);
  for (const at of chance.times(seconds, about(0.1))) addHiss(scene, at);
  return scene.channels;
}

function addFlames(scene: Scene, blaze: Curve): void {
  const { chance, seconds } = scene;
  const [flicker, licks] = [chance.drift(seconds, 0.11), chance.drift(seconds, 0.6)];
  addBed(scene, () => {
    const [roar, muffle, breath, air] = [bandPass(105, 0.9), lowPass(380), bandPass(520), lowPass(3500)];
    return (noise, time) => {
      const lick = licks(time);
      const flame = 0.017 * fromDb(5 * lick) * air(breath(noise, 520 + 170 * lick));
      return fromDb(2.2 * blaze(time) + 2.2 * flicker(time)) * (0.33 * muffle(roar(noise)) - flame);
    };
  });
}

function addFlurry(
  scene: Scene,
  from: number,
  { gain, apart }: { gain: number; apart: number },
  makeSound: () => Signal,
): void {
  const { chance } = scene;
  const pan = chance.between(-0.5, 0.5);
  let at = from;
  for (let left = chance.between(3, 12); left > 0; left--) {
    place(scene, { at, gain: gain * chance.size(0.45), pan }, makeSound());
    at += apart * chance.size(0.8);
  }
}

/** A pocket of steam bursts: a snap, and the knock of the log that it was in. */
function addPop(scene: Scene, at: number): void {
  const { chance } = scene;
  const [gain, pan] = [chance.between(0.16, 0.3), chance.between(-0.4, 0.4)];
  place(scene, { at, gain, pan }, tap(chance, chance.pitch(1800, 4000), 0.003, 0.8));
  place(scene, { at, gain: gain / 2.5, pan }, tap(chance, chance.pitch(350, 900), 0.005, 5));
}

function addHiss(scene: Scene, at: number): void {
  const { chance } = scene;
  const [seconds, hz] = [chance.between(1.5, 4), chance.pitch(3500, 6000)];
  const [jet, sputter] = [bandPass(hz, 2.5), chance.drift(seconds, 0.04)];
  const hiss = render(seconds, (time) => {
    const level = Math.sin((Math.PI * time) / seconds) ** 2 * fromDb(4 * sputter(time));
    return level * jet(chance.noise(), hz * (1 - (0.15 * time) / seconds));
  });
  place(scene, { at, gain: 0.009, pan: chance.between(-0.5, 0.5) }, hiss);
}
