// Every route, read from app/ so that a new one can't be missed, and an account with something to show on each.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { lastDays } from '@middlewater/core/days';

export const now = '2024-05-15T20:00:00Z';
const yesterday = '2024-05-14';

export const life = {
  name: 'Robin',
  seed: 7,
  premium: true,
  regularity: 1,
  practicesADay: 1.5,
  ...lastDays(10, yesterday),
};

export const plan = {
  warningSigns: ['I stop watering the ferns'],
  byMyself: [],
  distractions: [],
  people: [{ name: 'Samira', phone: '020 7946 0000' }],
  professionals: [],
  surroundings: [],
  reasons: [],
};

const samples = {
  '[date]': yesterday,
  '[page]': 'urges',
  'meditation/[id]': 'meditation/daily-reset',
  'module/[id]': 'module/mindfulness',
  '[id]': 'stop',
  '+not-found': 'no/such/page',
};

/** What that account finds at each route. A route with no title here fails its tests. */
const titles = {
  '/': 'Hello, Robin',
  '/+not-found': 'Nothing here',
  '/chain/[date]': 'Before you begin',
  '/chains': 'Chain analysis',
  '/crisis': "You're not alone",
  '/crisis/learn/[page]': 'How urges rise and pass',
  '/crisis/meditation': 'Crisis resilience',
  '/crisis/plan': 'My safety plan',
  '/crisis/skill/[id]': 'Stop',
  '/delete-account': 'Delete account',
  '/diary': 'Diary',
  '/entry/[date]': "Yesterday's card",
  '/entry/[date]/history': 'Entry history',
  '/export': 'Export',
  '/meditate': 'Meditate',
  '/meditation/[id]': 'Daily mindfulness reset',
  '/module/[id]': 'Mindfulness',
  '/my-card': 'My diary card',
  '/need': 'What do I need right now?',
  '/onboarding': 'Hello, Robin',
  '/paywall': 'Everything is open',
  '/practice/[id]': 'Before you begin',
  '/progress': 'Progress',
  '/quiz': 'Question 1 of 5',
  '/safety-plan': 'How does a hard time start for you?',
  '/safety-plan/history': 'Plan history',
  '/settings': 'Settings',
  '/settings/crisis-numbers': 'Crisis numbers',
  '/settings/profile': 'Your profile',
  '/sign-in-again': 'Sign in again',
  '/skill/[id]': 'STOP',
  '/skills': 'Skills',
  '/subscription': 'Subscription',
  '/support': 'Priority support',
  '/urge-check': 'Urge check',
  '/week': 'Week at a glance',
  '/welcome': 'Hello, Robin',
};

export const routes = readdirSync(join(__dirname, '../app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .sort()
  .map((file) => {
    const pattern = `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`;
    return {
      path: Object.entries(samples).reduce((path, sample) => path.replace(...sample), pattern),
      title: titles[pattern] ?? `A title for ${pattern} in test/routes.ts`,
      isPrivate: file.startsWith('(private)'),
    };
  });
