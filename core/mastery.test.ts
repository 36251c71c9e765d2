import { expect, it } from 'vitest';

import { masteryOf, nextMastery } from './mastery';

it.each([
  [0, 'new'],
  [1, 'learning'],
  [4, 'learning'],
  [5, 'practising'],
  [14, 'practising'],
  [15, 'confident'],
  [29, 'confident'],
  [30, 'mastered'],
  [500, 'mastered'],
])('calls %i practices %s', (practices, level) => {
  expect(masteryOf(practices)).toBe(level);
});

it('says what the next level takes', () => {
  expect(nextMastery(3)).toEqual({ level: 'practising', practicesLeft: 2 });
  expect(nextMastery(30)).toBeNull();
});
