import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayFromNumber } from './days';
import { currentStreak } from './streak';
import { addSummaries, summarise } from './summary';

const date = '2027-01-05';
const streakFrom = (kind, data) => currentStreak(summarise(kind, [{ date, ...data }]).activeRuns, date);

it('makes a streak day of 60 listened seconds, and not of 59', () => {
  expect(streakFrom('meditation-logs', { listenedSeconds: 59 })).toBe(0);
  expect(streakFrom('meditation-logs', { listenedSeconds: 60 })).toBe(1);
});

it('makes a streak day of an entry or a completed practice, and of nothing else', () => {
  expect(streakFrom('diary', {})).toBe(1);
  expect(streakFrom('practices', { skillId: 'stop', completedAt: `${date}T10:00:00Z` })).toBe(1);
  expect(streakFrom('practices', { skillId: 'stop', completedAt: null })).toBe(0);
  expect(streakFrom('quiz-attempts', {})).toBe(0);
});

it('adds up to the same totals wherever the records are split', () => {
  const practice = fc.record({
    date: fc.integer({ min: 20_000, max: 20_020 }).map(dayFromNumber),
    skillId: fc.constantFrom('stop', 'give', 'fast'),
    helpfulness: fc.nat(5),
    completedAt: fc.option(fc.constant(`${date}T10:00:00Z`)),
  });
  fc.assert(
    fc.property(fc.array(practice), fc.array(practice), (some, others) => {
      const all = [...some, ...others];
      const added = addSummaries([summarise('practices', others), summarise('practices', some)]);
      expect(added).toEqual(summarise('practices', all));
      const stops = all.filter(({ skillId, completedAt }) => skillId === 'stop' && completedAt);
      expect(added.skills.stop?.practices ?? 0).toBe(stops.length);
    }),
  );
});
