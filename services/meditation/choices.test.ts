import { expect, it } from 'vitest';

import { findMeditation } from '@/content/meditations';

import { choicesFor, remember, volumesFor } from './choices';

const [reset, sleep] = ['daily-reset', 'winding-down'].map(findMeditation);

it('remembers the length for one session, and the sound for all', () => {
  const remembered = remember(reset, remember(reset, undefined, { minutes: 45 }), { soundscape: null });
  expect(choicesFor(reset, remembered)).toMatchObject({ minutes: 45, soundscape: null });
  expect(choicesFor(sleep, remembered)).toMatchObject({ minutes: 30, soundscape: null });
});

it('falls back to Ocean while premium has lapsed, without forgetting Rain', () => {
  const remembered = remember(reset, { soundscape: 'rain' }, { voiceLevel: 3 });
  expect(choicesFor(reset, remembered, false).soundscape).toBe('ocean');
  expect(choicesFor(reset, remembered, true).soundscape).toBe('rain');
});

it('lets the screen go dark and softens the bell for sleep', () => {
  expect([reset, sleep].map((session) => choicesFor(session).screenOn)).toEqual([true, false]);
  const [awake, asleep] = [reset, sleep].map((session) => volumesFor(session, choicesFor(session)).bell);
  expect(asleep).toBeLessThan(awake / 2);
});
