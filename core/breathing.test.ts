import fc from 'fast-check';
import { expect, test } from 'vitest';

import { breathAt, breathSeconds } from './breathing';

const box = { in: 4, hold: 4, out: 4, rest: 4 };
const paced = { in: 4, out: 6 };

test('a breath is as long as its phases', () => {
  expect([breathSeconds(box), breathSeconds(paced)]).toEqual([16, 10]);
});

test.each([
  [paced, -1, 'in', 4, 0],
  [paced, 1, 'in', 4, 0.25],
  [paced, 4, 'out', 6, 0],
  [paced, 10, 'in', 4, 0],
  [paced, 5397, 'out', 6, 0.5],
  [box, 6, 'hold', 4, 0.5],
  [box, 15, 'rest', 4, 0.75],
  [{ in: 4, hold: 0, out: 6 }, 4, 'out', 6, 0],
])('%j at %d s is in the phase "%s"', (pace, at, phase, seconds, progress) => {
  expect(breathAt(pace, at)).toEqual({ phase, seconds, progress });
});

test('any pace repeats each breath, and is always part way through a phase that it has', () => {
  const length = fc.integer({ min: 1, max: 10 });
  const paces = fc.record({ in: length, hold: fc.nat(8), out: length, rest: fc.nat(8) });
  fc.assert(
    fc.property(paces, fc.nat(40_000), (pace, eighths) => {
      const moment = breathAt(pace, eighths / 8);
      expect(moment).toEqual(breathAt(pace, eighths / 8 + breathSeconds(pace)));
      expect(moment.seconds).toBe(pace[moment.phase]);
      expect(Math.floor(moment.progress)).toBe(0);
    }),
    { seed: 1 },
  );
});
