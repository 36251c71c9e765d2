// Waves on shingle. Each one builds, breaks along the shore, runs up as foam and drains through the stones.
import { bandPass, highPass, lowPass } from '../synth/filters';
import { bubble, tap } from '../synth/grains';
import { addBed, createScene, place, scatter, type Scene } from '../synth/scene';
import { ease, fromDb, render, type Signal } from '../synth/signal';

interface Wave {
  /** The moment that it breaks. */
  at: number;
  gain: number;
  pan: number;
}

/** Waves come in sets, with lulls between. */
const waveSizes = [0.6, 0.85, 1, 0.6, 0.44, 0.68, 0.48, 0.95, 0.74, 0.42];
const buildSeconds = 3;

export function ocean(seconds: number): Signal[] {
  const scene = createScene(seconds, 11);
  const { chance } = scene;

  addOpenWater(scene);
  waveSizes.forEach((gain, index) => {
    const at = buildSeconds + (seconds * index) / waveSizes.length + chance.between(0, 3);
    const wave = { at, gain, pan: chance.between(-0.55, 0.55) };
    addSwell(scene, wave);
    addBreak(scene, wave);
    addFoam(scene, wave);
    addBackwash(scene, wave);
  });
  return scene.channels;
}

function addOpenWater(scene: Scene): void {
  const { chance, seconds } = scene;
  addBed(scene, () => {
    const [body, distance] = [bandPass(190, 0.5), lowPass(2200)];
    const surf = chance.drift(seconds, 2.6);
    return (noise, time) => 0.14 * fromDb(3 * surf(time)) * distance(body(noise));
  });
  const lapping = chance.drift(seconds, 0.7);
  scatter(scene, { perSecond: (time) => 14 * fromDb(14 * lapping(time)), gain: 0.008, spread: 0.6 }, () =>
    bubble(chance.pitch(350, 1600), 0.1),
  );
}

/** Churning noise that rises, then dies away. `makeColour` filters it, and is told how loud it is just then. */
function addSurge(
  scene: Scene,
  wave: Wave,
  { rise, fall }: { rise: number; fall: number },
  makeColour: () => (noise: number, level: number) => number,
): void {
  const seconds = rise + 4.5 * fall;
  const take = () => {
    const colour = makeColour();
    const churn = scene.chance.drift(seconds, 0.09);
    return render(seconds, (time) => {
      const level =
        ease(time / rise) * Math.exp(-Math.max(0, time - rise) / fall) * ease((seconds - time) / fall);
      return level * (1 + 0.22 * churn(time)) * colour(scene.chance.noise(), level);
    });
  };
  place(scene, wave, take(), take());
}

function addSwell(scene: Scene, wave: Wave): void {
  addSurge(scene, { ...wave, at: wave.at - buildSeconds }, { rise: buildSeconds + 0.5, fall: 1.1 }, () => {
    const [floor, opening] = [highPass(70), lowPass(200)];
    return (noise, level) => 0.85 * opening(floor(noise), 200 + 450 * level * level);
  });
}

/** The crest falls in several pieces, one after another, across the listener. */
function addBreak(scene: Scene, wave: Wave): void {
  const { chance } = scene;
  let at = wave.at;
  [1, 0.75, 0.5, 0.32].forEach((share, piece) => {
    const placing = { at, gain: wave.gain * share, pan: wave.pan * (1 - 0.7 * piece) };
    const hz = chance.pitch(450, 1000);
    addSurge(scene, placing, { rise: chance.between(0.45, 0.75), fall: chance.between(0.8, 1.2) }, () => {
      const [body, spray] = [bandPass(hz, 0.4), lowPass(1500)];
      return (noise, level) => 0.8 * spray(body(noise), 1500 + 6500 * level * wave.gain);
    });
    at += chance.between(0.35, 0.9);
  });
}

function addFoam(scene: Scene, wave: Wave): void {
  const { chance } = scene;
  addSurge(scene, { ...wave, at: wave.at + 0.4, pan: -wave.pan / 2 }, { rise: 1.9, fall: 1.5 }, () => {
    const [fizz, air] = [bandPass(3000), lowPass(8000)];
    return (noise, level) => 0.19 * air(fizz(noise, 4600 - 2400 * level));
  });
  addCloud(scene, { ...wave, gain: 0.03 * wave.gain }, 4.5, () => bubble(chance.pitch(500, 4500), 0.08));
}

function addBackwash(scene: Scene, wave: Wave): void {
  const { chance } = scene;
  const at = wave.at + chance.between(3.4, 4);
  addSurge(scene, { ...wave, at }, { rise: 1.7, fall: 0.9 }, () => {
    const draw = bandPass(1200, 0.8);
    return (noise, level) => 0.08 * draw(noise, 700 + 900 * level);
  });
  addCloud(scene, { ...wave, at, gain: 0.045 * wave.gain }, 4.2, () =>
    tap(chance, chance.pitch(1400, 6000), 0.0006, 5),
  );
}

/** Hundreds of small sounds that thicken and thin out again over `seconds`. */
function addCloud(scene: Scene, { at, gain, pan }: Wave, seconds: number, makeSound: () => Signal): void {
  const { chance } = scene;
  for (const time of chance.times(seconds, () => 150)) {
    const level = gain * Math.sin((Math.PI * time) / seconds) * chance.size(0.7);
    place(scene, { at: at + time, gain: level, pan: pan / 2 + chance.between(-0.7, 0.7) }, makeSound());
  }
}
