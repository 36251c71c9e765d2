import fc from 'fast-check';
import { expect, it } from 'vitest';

import { averageOf, byDay, skillsAgainstMood, weeklyAverages } from './trends';

const sadness = (entry) => entry?.sadness;
const days = (skillIds, ratings) => ratings.map((rating) => ({ skillIds, sadness: rating }));

it('leaves gaps out of an average, counts a 0, and says how many days it covers', () => {
  // Of 26 February to 3 March 2024, four days have no card and one has no rating: (4 + 0) / 2 = 2.
  const entries = [
    { date: '2024-02-25', sadness: 5 },
    { date: '2024-02-26', sadness: 4 },
    { date: '2024-02-29' },
    { date: '2024-03-03', sadness: 0 },
    { date: '2024-03-04', sadness: 5 },
  ];
  const readings = byDay({ from: '2024-02-26', to: '2024-03-03' }, entries).map(sadness);
  expect(readings).toStrictEqual([4, undefined, undefined, undefined, undefined, undefined, 0]);
  expect(averageOf(readings)).toEqual({ mean: 2, days: 2 });
  expect(averageOf([undefined])).toBeNull();
});

it('sets days with skills against days without', () => {
  // With skills: (1 + 2 + 2 + 3 + 0) / 5 = 1.6. Without: (4 + 3 + 5 + 2 + 4 + 3) / 6 = 3.5. So 1.9 lower.
  const entries = [...days(['stop'], [1, 2, 2, undefined, 3, 0]), ...days([], [4, 3, 5, 2, 4, 3])];
  expect(skillsAgainstMood(entries, sadness)).toEqual({
    withSkills: { mean: 1.6, days: 5 },
    without: { mean: 3.5, days: 6 },
    difference: expect.closeTo(-1.9),
  });
});

it('gives a difference only once each side has five rated days', () => {
  fc.assert(
    fc.property(fc.nat(8), fc.nat(8), (used, unused) => {
      const entries = [
        ...days(['stop'], [...Array(used).fill(1), undefined]),
        ...days([], [...Array(unused).fill(3), undefined]),
      ];
      expect(skillsAgainstMood(entries, sadness).difference).toBe(used >= 5 && unused >= 5 ? -2 : null);
    }),
  );
});

it('counts weeks back from the last day, and leaves an unrated week as a gap', () => {
  const readings = [1, 2, ...Array(7).fill(undefined), 0, 1, 2, 3, 4, 5, undefined];
  expect(weeklyAverages(readings)).toEqual([
    { first: 0, last: 1, average: { mean: 1.5, days: 2 } },
    { first: 2, last: 8, average: null },
    { first: 9, last: 15, average: { mean: 2.5, days: 6 } },
  ]);
});

it('puts every reading in exactly one week', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(5), { nil: undefined }), { size: 'large' }), (readings) => {
      const sums = weeklyAverages(readings).map(({ average }) => (average ? average.mean * average.days : 0));
      const total = (numbers) => numbers.reduce((sum, number) => sum + (number ?? 0), 0);
      expect(total(sums)).toBeCloseTo(total(readings));
    }),
  );
});
