import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countDays, lastDays, shiftDay } from './days';
import { withEnd } from './exportRange';

const today = '2024-05-15';
const isAllowed = (range) => countDays(range) >= 1 && countDays(range) <= 365 && range.to <= today;

test('whatever days are picked, a range keeps the pick, holds 1 to 365 days and has no future', () => {
  const pick = fc.tuple(
    fc.constantFrom('from', 'to'),
    fc.nat(900).map((ago) => shiftDay(today, -ago)),
  );
  fc.assert(
    fc.property(fc.array(pick), (picks) => {
      let range = lastDays(30, today);
      for (const [end, day] of picks) {
        const asked = { ...range, [end]: day };
        range = withEnd(range, end, day);
        expect(isAllowed(range)).toBe(true);
        expect(range).toMatchObject(isAllowed(asked) ? asked : { [end]: day });
      }
    }),
  );
});

test('both ends count, so a leap year is a day too long', () => {
  const december = { from: '2024-12-01', to: '2024-12-31' };
  const year = withEnd(december, 'from', '2024-01-01');
  expect(year).toEqual({ from: '2024-01-01', to: '2024-12-30' });
  expect(withEnd(year, 'to', '2024-12-31')).toEqual({ from: '2024-01-02', to: '2024-12-31' });
});
