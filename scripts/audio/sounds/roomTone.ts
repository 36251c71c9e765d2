// The faint air of a quiet room. A phone suspends an app that plays nothing, so "no soundscape" loops this.
import { bandPass, lowPass } from '../synth/filters';
import { addBed, createScene } from '../synth/scene';
import type { Signal } from '../synth/signal';

export function roomTone(seconds: number): Signal[] {
  const scene = createScene(seconds, 51);
  addBed(scene, () => {
    const [body, walls] = [bandPass(140), lowPass(900)];
    return (noise) => walls(body(noise));
  });
  return [scene.channels[0]];
}
