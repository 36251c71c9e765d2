import { expect, test } from 'vitest';

import { shouldAskAfter } from './dayAfter';

test.each([
  ['23:55', '00:00', false],
  ['09:00', '03:59', false],
  ['09:00', '04:00', true],
  ['23:55', '04:00', false],
  ['23:55', '07:55', true],
])('after a check-in at %s, asking at %s the next day is %s', (checkedIn, time, isDue) => {
  const checkIn = { trigger: 'diary', choice: 'okay', triggeredAt: `2025-03-01T${checkedIn}:00Z` };
  const now = new Date(`2025-03-02T${time}:00Z`);
  expect(shouldAskAfter('2025-03-01', [checkIn], undefined, { now, hour: now.getUTCHours() })).toBe(isDue);
});
