import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayFromNumber, eachDay, monthOf, weekdayOf } from './days';
import { monthRange, shiftMonth, weeksOf } from './months';

test('months know leap years and the turn of the year', () => {
  expect(monthRange('2024-02').to).toBe('2024-02-29');
  expect(monthRange('2023-02').to).toBe('2023-02-28');
  expect([shiftMonth('2024-01', -1), shiftMonth('2024-12', 13)]).toEqual(['2023-12', '2026-01']);
});

test("a month's weeks hold each of its days once, under the right weekday", () => {
  fc.assert(
    fc.property(fc.nat(40_000).map(dayFromNumber).map(monthOf), fc.nat(6), (month, first) => {
      const days = weeksOf(month, first).flat();
      expect(days.filter((day) => monthOf(day) === month)).toEqual(eachDay(monthRange(month)));
      expect(days.map(weekdayOf)).toEqual(days.map((_, index) => (first + index) % 7));
    }),
  );
});
