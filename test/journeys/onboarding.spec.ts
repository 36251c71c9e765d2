import { newEmail } from '@/test/server/client';

import { noteOn, saveCard, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { rate, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';
import { signIn } from './support/person';
import { openSkill, skipTo } from './support/practising';
import { expectScheduled } from './support/system';

const field = (phone, name) => phone.getByRole('textbox', { name, exact: true });

async function profileOn(server, email) {
  const { records } = await (await server.signIn(email)).sync();
  return Object.fromEntries(
    records.filter(({ kind }) => kind === 'profile').map(({ key, data }) => [key, data.value]),
  );
}

test('Acceptance 1: a fresh install signs in, onboards and reaches an empty Home', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await signIn(page, server, email);
  await see(page, 'what shall we call you?');
  await inspect(page, 'onboarding-name');
  await page.goto('/settings');
  await type(page, 'Your name', '  ');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter a name or a nickname.');
  await type(page, 'Your name', ' Sam ');
  await tap(page, 'Continue');

  await tap(page, 'Daily reminder', 'switch');
  await see(page, /Every day at 8:00\sPM/);
  await inspect(page, 'onboarding-reminder');
  await page.goto('/onboarding');
  await tap(page, 'Continue');

  await see(page, 'United States numbers');
  await expect(field(page, 'Crisis line')).toHaveValue('988');
  await expect(field(page, 'Emergency number')).toHaveValue('911');
  await see(page, 'does not replace therapy');
  await inspect(page, 'onboarding-numbers');
  await tap(page, 'Finish');

  await see(page, 'Hello, Sam');
  await see(page, 'Not filled in yet');
  await see(page, 'Streak: 0 days');
  await see(page, "Today's quiz");
  await expectScheduled(page, { time: '20:00', timeZone: 'UTC' });
  await expect
    .poll(() => profileOn(server, email))
    .toEqual({
      displayName: 'Sam',
      reminderTime: '20:00',
      crisisLine: '988',
      emergencyNumber: '911',
      textLine: { number: '988' },
      timezone: 'UTC',
    });
});

test("a phone in another country is offered that country's lines, and can pick any other", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ locale: 'en-GB' });
  await signIn(phone, server, newEmail());
  await type(phone, 'Your name', 'Aoife');
  await tap(phone, 'Continue');
  await see(phone, 'A gentle reminder?');
  await tap(phone, 'Continue');
  await see(phone, 'These are United States numbers');
  await inspect(phone, 'onboarding-abroad');
  await tap(phone, 'Use United Kingdom numbers');
  await expect(field(phone, 'Emergency number')).toHaveValue('999');
  await see(phone, 'SHOUT to 85258');

  await tap(phone, /^United Kingdom numbers/);
  await inspect(phone, 'countries');
  await tap(phone, /^Ireland/);
  await tap(phone, 'Finish');
  await see(phone, 'Hello, Aoife');
  await expectScheduled(phone, null);
  await tap(phone, "I'm struggling");
  await see(phone, 'Call 112');
  await see(phone, '50808');
  await expect(shown(phone, /988|85258/)).toHaveCount(0);
});

test('a new address onboards, saves a card and practises, and finds it all on a second phone', async ({
  page,
  newPhone,
  server,
}) => {
  const email = newEmail();
  const second = await newPhone();
  for (const phone of [page, second]) await phone.clock.install({ time: `${today}T20:00:00Z` });
  await signIn(page, server, email);
  await type(page, 'Your name', 'Sam');
  await tap(page, 'Continue');
  await see(page, 'A gentle reminder?');
  await tap(page, 'Continue');
  await type(page, 'Emergency number', '112');
  await tap(page, 'Finish');

  await tap(page, "Fill in today's card");
  await rate(page, 'Joy', 3);
  await noteOn(page).fill('A walk by the canal helped');
  await saveCard(page);
  await openSkill(page, 'Distress Tolerance', 'STOP');
  await tap(page, 'Start practice');
  await tap(page, 'Begin');
  await skipTo(page, 'How was that?');
  await rate(page, /help/i, 4);
  await tap(page, 'Save practice');
  await see(page, 'Mastery: Learning');
  await page.goto('/settings');
  await see(page, 'Everything is synced');

  await signIn(second, server, email);
  await see(second, 'Hello, Sam');
  await see(second, 'Streak: 1 day');
  await tap(second, "Edit today's card");
  await expect(noteOn(second)).toHaveValue('A walk by the canal helped');
  await expect(second.getByRole('slider', { name: 'Joy' })).toHaveAttribute('aria-valuetext', /^3,/);
  await tap(second, 'Go back');
  await openSkill(second, 'Distress Tolerance', 'STOP');
  await see(second, 'Mastery: Learning');
  await tap(second, "I'm struggling");
  await see(second, 'Call 112');
});
