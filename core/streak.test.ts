import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayFromNumber, dayNumber, eachDay, lastDays, wallTime } from './days';
import { bestStreak, currentStreak, joinRuns } from './streak';

const runsOf = (days) => joinRuns(days.map((day) => [dayNumber(day), dayNumber(day)]));
const fiveDays = eachDay(lastDays(5, '2027-01-06'));

it('Scenario 2: counts three days across a clock change', () => {
  const days = ['2027-03-13T23:50:00-05:00', '2027-03-14T23:50:00-04:00', '2027-03-15T00:10:00-04:00'].map(
    (instant) => wallTime(new Date(instant), 'America/New_York').day,
  );
  expect(currentStreak(runsOf(days), '2027-03-15')).toBe(3);
});

it('Scenario 3: still shows a streak that ran up to yesterday', () => {
  expect(currentStreak(runsOf(fiveDays), '2027-01-07')).toBe(5);
});

it('starts afresh after a missed day, and is mended by filling that day in', () => {
  expect(currentStreak(runsOf(fiveDays), '2027-01-08')).toBe(0);
  expect(currentStreak(runsOf([...fiveDays, '2027-01-08']), '2027-01-08')).toBe(1);
  expect(currentStreak(runsOf([...fiveDays, '2027-01-08', '2027-01-07']), '2027-01-08')).toBe(7);
});

it('agrees with counting back one day at a time', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30), { maxLength: 40 }), fc.nat(32), (numbers, today) => {
      const countBack = (day) => (numbers.includes(day) ? 1 + countBack(day - 1) : 0);
      const runs = runsOf(numbers.map(dayFromNumber));
      expect(currentStreak(runs, dayFromNumber(today))).toBe(countBack(today) || countBack(today - 1));
      expect(bestStreak(runs)).toBe(Math.max(0, ...numbers.map(countBack)));
    }),
  );
});
