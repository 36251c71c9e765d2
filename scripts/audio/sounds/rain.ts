// Steady rain from under the eaves. It is made for sleep: warmer than a recording, with no thunder.
import type { Curve } from '../synth/chance';
import { bandPass, lowPass } from '../synth/filters';
import { bubble, tap } from '../synth/grains';
import { addBed, createScene, place, scatter, type Scene } from '../synth/scene';
import { fromDb, type Signal } from '../synth/signal';

export function rain(seconds: number): Signal[] {
  const scene = createScene(seconds, 21);
  const [showers, gusts] = [scene.chance.drift(seconds, 13), scene.chance.drift(seconds, 3.5)];
  const heaviness: Curve = (time) => fromDb(2.6 * showers(time) + 0.7 * gusts(time));

  addDistantWash(scene, heaviness);
  addDrops(scene, heaviness);
  addDrip(scene, { hz: 780, everySeconds: 1.5, pan: -0.6 });
  addDrip(scene, { hz: 1150, everySeconds: 2.4, pan: 0.7 });
  return scene.channels;
}

function addDistantWash(scene: Scene, heaviness: Curve): void {
  addBed(scene, () => {
    const [roof, garden, air] = [bandPass(130, 0.7), bandPass(900, 0.4), lowPass(4000, 0.5)];
    const sway = scene.chance.drift(scene.seconds, 2.5);
    return (noise, time) => {
      const level = heaviness(time);
      return level * (1 + 0.1 * sway(time)) * air(0.2 * roof(noise) - 0.06 * garden(noise), 4000 * level);
    };
  });
}

function addDrops(scene: Scene, heaviness: Curve): void {
  const { chance } = scene;
  const about = (count: number) => (time: number) => count * heaviness(time) ** 2;
  const onGrass = () => tap(chance, chance.pitch(1500, 10_000), chance.between(0.0003, 0.0009), 1.2);
  const onLeaf = () =>
    tap(chance, chance.pitch(800, 4200), chance.between(0.0008, 0.003), chance.between(1, 3));
  const onRoof = () =>
    tap(chance, chance.pitch(170, 650), chance.between(0.002, 0.006), chance.between(1.5, 3.5));
  const inPuddle = () => bubble(chance.pitch(1100, 3600), chance.between(0.02, 0.1));

  scatter(scene, { perSecond: about(600), gain: 0.027, spread: 0.6 }, onGrass);
  scatter(scene, { perSecond: about(38), gain: 0.066, spread: 0.66 }, onLeaf);
  scatter(scene, { perSecond: about(24), gain: 0.045, spread: 0.6 }, onRoof);
  scatter(scene, { perSecond: about(5), gain: 0.02, spread: 0.6 }, inPuddle);
}

/** Water that gathers at one spot and falls almost, but never quite, in time. It comes and goes. */
function addDrip(
  scene: Scene,
  { hz, everySeconds, pan }: { hz: number; everySeconds: number; pan: number },
): void {
  const { chance, seconds } = scene;
  const flow = chance.drift(seconds, 15);
  for (let at = chance.between(0.3, 1); at < seconds; at += everySeconds * chance.between(0.7, 1.4)) {
    const gain = 0.045 * fromDb(7 * flow(at)) * chance.size(0.25);
    place(scene, { at, gain, pan }, tap(chance, hz * 2, 0.002, 1));
    place(scene, { at: at + 0.012, gain, pan }, bubble(hz * chance.between(0.8, 1.25), 0.1));
  }
}
