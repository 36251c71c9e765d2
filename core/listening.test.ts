import fc from 'fast-check';
import { expect, it } from 'vitest';

import { heardBetween } from './listening';

const tenths = (max) => fc.nat(max * 10).map((count) => count / 10);

it('counts all the time that a loop played, over any number of laps', () => {
  fc.assert(
    fc.property(tenths(15), tenths(5400), fc.integer({ min: 16, max: 120 }), (position, played, loop) => {
      const after = { at: played, position: (position + played) % loop };
      expect(heardBetween({ at: 0, position }, after, loop)).toBeCloseTo(played);
    }),
  );
});

it('never counts less than nothing, or more than the time that passed', () => {
  fc.assert(
    fc.property(
      tenths(96),
      tenths(96),
      tenths(600),
      fc.constantFrom(0, NaN, 96),
      (from, to, passed, loop) => {
        const heard = heardBetween({ at: 0, position: from }, { at: passed, position: to }, loop);
        expect(heard).toBeGreaterThanOrEqual(0);
        expect(heard).toBeLessThanOrEqual(passed);
      },
    ),
  );
});

it('takes a position that slips back a little for jitter, and not for a lap', () => {
  expect(heardBetween({ at: 0, position: 40 }, { at: 0.25, position: 39.9 }, 96)).toBe(0.25);
});
