import fc from 'fast-check';
import { expect, it } from 'vitest';

import { helpfulSkills } from './helpfulSkills';

const sum = (ratings) => ratings.reduce((total, rating) => total + rating);
const rated = (ratings) => ({
  practices: ratings.length,
  helpfulness: sum(ratings),
  lastPractised: '2026-05-03',
});

it('trusts many good ratings over a single perfect one', () => {
  const skills = { once: rated([5]), often: rated(Array(20).fill(4)), poor: rated([2, 3]) };
  expect(helpfulSkills({ skills })).toEqual([
    { skillId: 'often', average: 4, practices: 20 },
    { skillId: 'once', average: 5, practices: 1 },
  ]);
});

it('lists exactly those with a mean of 3 or more, in an order that every phone agrees on', () => {
  const ratings = fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(ratings), (all) => {
      const entries = all.map((each, index) => [`skill-${index}`, rated(each)]);
      const found = helpfulSkills({ skills: Object.fromEntries(entries) });
      expect(found).toHaveLength(all.filter((each) => sum(each) >= 3 * each.length).length);
      expect(helpfulSkills({ skills: Object.fromEntries(entries.reverse()) })).toEqual(found);
    }),
  );
});
