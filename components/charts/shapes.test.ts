import { lastDays } from '@middlewater/core/days';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { amountAxis, axisOutOf, dayTicks, yesNoAxis } from './axes';
import { frame, shapesOf } from './shapes';

const draw = (readings, axis = axisOutOf(5)) =>
  shapesOf({ readings, axis, range: lastDays(readings.length, '2024-05-10') }, 70);
const strokesIn = (path) => path.split('M').length - 1;

it('breaks the line at a day with no rating, and draws a 0 on the floor', () => {
  const { days, line } = draw([0, 2, undefined, 3, 4, undefined, undefined]);
  expect(strokesIn(days)).toBe(4);
  expect(strokesIn(line)).toBe(2);
  expect(line.startsWith(`M5,${frame.bottom}`)).toBe(true);
});

it('draws no line between a yes and a no', () => {
  expect(draw([1, 0, 1], yesNoAxis).line).toBe('');
});

it('gives any amount a short axis that holds it, with its last label at the top', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.nat(5), (digits, decimals) => {
      const amount = digits / 10 ** decimals;
      const { top, ticks } = amountAxis([undefined, amount]);
      expect(top).toBeGreaterThanOrEqual(amount);
      expect(ticks[0]).toBe('0');
      expect(Number(ticks.at(-1).replace('k', 'e3'))).toBe(top);
      expect(ticks.length).toBeLessThanOrEqual(7);
    }),
    { numRuns: 1000 },
  );
});

it.each([
  [7, ['S', 'S', 'M', 'T', 'W', 'T', 'F']],
  [30, ['16 Apr', '26 Apr', '6 May']],
  [90, ['1 Mar', '1 Apr', '1 May']],
  [365, ['Jul', 'Oct', 'Jan', 'Apr']],
])('labels %i days sparsely', (days, labels) => {
  expect(dayTicks(lastDays(days, '2024-05-10')).map(({ label }) => label)).toEqual(labels);
});
