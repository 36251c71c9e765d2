// The measures must catch the faults that they are there for.
import { expect, test } from 'vitest';

import { crest, cueFit, octaveLevels, seam, slowSwing, transientsPerSecond } from './measure';
import { roomTone } from './sounds/roomTone';
import { createChance } from './synth/chance';
import { render } from './synth/signal';

const tone = (hz, seconds, levelAt = () => 1) =>
  render(seconds, (time) => levelAt(time) * Math.sin(2 * Math.PI * hz * time));

test('static has no swing, little crest and no transients', () => {
  const noise = render(10, createChance(1).noise);
  expect(slowSwing(noise)).toBeLessThan(0.3);
  expect(crest(noise)).toBeCloseTo(4.8, 0);
  expect(transientsPerSecond(noise)).toBe(0);
});

test('a sound that halves swings by 6 dB', () => {
  expect(slowSwing(tone(100, 10, (time) => (time < 5 ? 1 : 0.5)))).toBeCloseTo(6, 1);
});

test('a tone lands in its own octave', () => {
  const levels = octaveLevels(tone(1000, 1));
  expect(levels.map((level) => level > -6)).toEqual([
    false,
    false,
    false,
    false,
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('a loop cut mid-cycle clicks, and a whole one does not', () => {
  expect(seam(tone(100.125, 2)).click).toBeGreaterThan(20);
  expect(seam(tone(100, 2)).click).toBeLessThan(4);
});

test("an encoder's priming, left in, is a dip", () => {
  const [loop] = roomTone(2);
  expect(seam(loop).dip).toBeLessThan(2);
  expect(seam(loop).click).toBeLessThan(8);
  expect(seam(loop.fill(0, 0, 1024)).dip).toBeGreaterThan(20);
});

test('a table that is out of step with its audio leaves speech in a gap', () => {
  const track = tone(200, 4, (time) => (time >= 1 && time < 2 ? 0.5 : 0));
  expect(cueFit(track, { word: { start: 1, seconds: 1 } }).loudestGap).toBe(-Infinity);
  expect(cueFit(track, { word: { start: 1.2, seconds: 1 } }).loudestGap).toBeCloseTo(-6, 1);
});
