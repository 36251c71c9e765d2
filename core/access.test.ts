import { expect, it } from 'vitest';

import { hasPremium, mayOpen } from './access';

it.each([
  [{ type: 'skill', skill: { id: 'observe', isIntro: true } }, true],
  [{ type: 'skill', skill: { id: 'accepts', isIntro: false } }, true],
  [{ type: 'skill', skill: { id: 'describe', isIntro: false } }, false],
  [{ type: 'media', id: 'ocean' }, true],
  [{ type: 'media', id: 'crisis-resilience' }, true],
  [{ type: 'media', id: 'rain' }, false],
  [{ type: 'newEntry', savedEntries: 29 }, true],
  [{ type: 'newEntry', savedEntries: 30 }, false],
  [{ type: 'trend', days: 7 }, true],
  [{ type: 'trend', days: 30 }, false],
  [{ type: 'export' }, false],
  [{ type: 'support' }, false],
])('%j is free: %s', (feature, free) => {
  expect(mayOpen(false, feature)).toBe(free);
  expect(mayOpen(true, feature)).toBe(true);
});

it('ends premium at its time', () => {
  const account = { premium: true, premiumUntil: '2027-01-14T12:00:00Z' };
  expect(hasPremium(account, new Date('2027-01-14T11:59:59Z'))).toBe(true);
  expect(hasPremium(account, new Date('2027-01-14T12:00:00Z'))).toBe(false);
});
