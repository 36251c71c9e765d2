// The test logins. They sign in as anyone does, with the code that the mail catcher prints.

import { findAccount } from '@/server/src/account/accounts';
import type { Storage } from '@/server/src/context';
import { lastDays, shiftDay, wallTime } from '@middlewater/core/days';

import { fillAccount } from './fillAccount';

export const testLogins = [
  { email: 'new@middlewater.test', about: 'has never signed in' },
  {
    email: 'free@middlewater.test',
    about: 'is on the free plan, with 30 entries',
    life: { name: 'Sam', days: 30, seed: 30, premium: false, regularity: 1, practicesADay: 0.8 },
  },
  {
    email: 'premium@middlewater.test',
    about: 'has premium and a year of history',
    life: { name: 'Robin', days: 365, seed: 365, premium: true, regularity: 0.8, practicesADay: 1.1 },
  },
];

/** An account that exists is left as it is. */
export async function loadTestLogins(storage: Storage) {
  const today = wallTime(storage.clock.now(), Intl.DateTimeFormat().resolvedOptions().timeZone).day;
  for (const { email, life } of testLogins) {
    if (life && !(await findAccount(storage, email))) {
      await fillAccount(storage, email, { ...life, ...lastDays(life.days, shiftDay(today, -1)) });
    }
  }
}
