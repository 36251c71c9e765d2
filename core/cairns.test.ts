import fc from 'fast-check';
import { expect, it } from 'vitest';

import { stonesFor } from './cairns';

it('starts with one stone, gains one at the first practice, and ends with seven', () => {
  expect([stonesFor([0, 0]), stonesFor([1, 0]), stonesFor(Array(17).fill(30))]).toEqual([1, 2, 7]);
});

it('never loses a stone to more practice', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(40), fc.nat(10))), (skills) => {
      const before = stonesFor(skills.map(([count]) => count));
      expect(stonesFor(skills.map(([count, more]) => count + more))).toBeGreaterThanOrEqual(before);
    }),
  );
});
