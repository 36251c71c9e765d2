// The edge of a wood: birds near and far, a breeze in the leaves, and a small brook to one side.
import { blackbird, dove, finch, greatTit, sing, warbler } from './birds';
import { bandPass, lowPass } from '../synth/filters';
import { bubble, tap } from '../synth/grains';
import { addBed, createScene, place, scatter, type Scene } from '../synth/scene';
import { fromDb, sampleRate, type Signal } from '../synth/signal';
import { inSpace } from '../synth/space';

/** A far bird is quieter, and more of it is echo. */
const birds = [
  { song: blackbird, firstAt: 2, restSeconds: 8, gain: 0.15, pan: -0.4, wet: 0.6 },
  { song: blackbird, firstAt: 7, restSeconds: 11, gain: 0.025, pan: 0.7, wet: 1.8 },
  { song: warbler, firstAt: 12, restSeconds: 17, gain: 0.08, pan: 0.45, wet: 0.9 },
  { song: greatTit, firstAt: 21, restSeconds: 21, gain: 0.04, pan: -0.75, wet: 1.2 },
  { song: finch, firstAt: 5, restSeconds: 9, gain: 0.035, pan: 0.15, wet: 1.2 },
  { song: dove, firstAt: 28, restSeconds: 34, gain: 0.03, pan: -0.2, wet: 1.4 },
];

export function nature(seconds: number): Signal[] {
  const scene = createScene(seconds, 31);
  addBreeze(scene);
  addBrook(scene);
  for (const bird of birds) addBird(scene, bird);
  return scene.channels;
}

function addBreeze(scene: Scene): void {
  const { chance, seconds } = scene;
  const gusts = chance.drift(seconds, 6);
  addBed(scene, () => {
    const [air, leaves, distance] = [bandPass(150), bandPass(2000, 0.5), lowPass(5000)];
    const flutter = chance.drift(seconds, 0.3);
    return (noise, time) => {
      const gust = gusts(time);
      const rustle = 0.006 * fromDb(7 * gust + 1.5 * flutter(time)) * leaves(noise);
      return distance(0.06 * fromDb(3 * gust) * air(noise, 150 + 40 * gust) - rustle);
    };
  });
  scatter(scene, { perSecond: (time) => 25 * fromDb(16 * gusts(time)), gain: 0.004, spread: 0.6 }, () =>
    tap(chance, chance.pitch(2000, 7000), 0.003, 1),
  );
}

function addBrook(scene: Scene): void {
  const { chance, seconds } = scene;
  const gurgle = chance.drift(seconds, 0.18);
  for (const at of chance.times(seconds, (time) => 110 * fromDb(8 * gurgle(time)))) {
    const hz = chance.pitch(420, 2800);
    const gain = 0.005 * Math.sqrt(800 / hz) * chance.size(0.6);
    place(scene, { at, gain, pan: chance.between(0, 0.7) }, bubble(hz, chance.between(0.04, 0.14)));
  }
}

function addBird(scene: Scene, { song, firstAt, restSeconds, gain, pan, wet }: (typeof birds)[number]): void {
  const { chance, seconds } = scene;
  let at = firstAt;
  while (at < seconds) {
    const phrase = sing(chance, song);
    const amongTrees = (size: number) => inSpace(phrase, { seconds: 1.5, wet, size });
    place(scene, { at, gain: gain * fromDb(chance.between(-9, 0)), pan }, amongTrees(2.3), amongTrees(2.7));
    at += phrase.length / sampleRate + restSeconds * chance.between(0.4, 1.6);
  }
}
