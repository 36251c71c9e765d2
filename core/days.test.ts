import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  countDays,
  dayFromNumber,
  eachDay,
  lastDays,
  wallTime,
  wallTimeOn,
  weekAround,
  weekdayOf,
} from './days';

const anyDay = fc.integer({ min: 15_000, max: 30_000 }).map(dayFromNumber);

it('reads the day and hour in the given zone', () => {
  const instant = new Date('2027-05-04T06:30:00Z');
  expect(wallTime(instant, 'America/Los_Angeles')).toEqual({ day: '2027-05-03', hour: 23 });
  expect(wallTime(instant, 'Asia/Tokyo')).toEqual({ day: '2027-05-04', hour: 15 });
  expect(wallTime(new Date('2027-05-04T00:00:00Z'), 'UTC')).toEqual({ day: '2027-05-04', hour: 0 });
});

it('follows a clock however it moves, in zones off the hour too', () => {
  const zone = fc.constantFrom('Asia/Kathmandu', 'Asia/Kolkata');
  // The two zones reach midnight at 18:15 and 18:30.
  const instant = fc.nat(40).map((halves) => new Date(Date.parse('2027-05-04T18:12:00Z') + halves * 30_000));
  fc.assert(
    fc.property(fc.array(fc.tuple(instant, zone)), (readings) => {
      for (const [now, timeZone] of readings) {
        expect(wallTimeOn({ now: () => now, timeZone: () => timeZone })).toEqual(wallTime(now, timeZone));
      }
    }),
  );
});

it('counts a leap day', () => {
  expect(eachDay({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

it('counts both ends of a range', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 400 }), (day, count) => {
      expect(countDays(lastDays(count, day))).toBe(count);
    }),
  );
});

it('finds the week around a day, from any weekday', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(6), (day, weekday) => {
      const week = weekAround(day, weekday);
      expect(weekdayOf(week.from)).toBe(weekday);
      expect(eachDay(week)).toHaveLength(7);
      expect(eachDay(week)).toContain(day);
    }),
  );
});
