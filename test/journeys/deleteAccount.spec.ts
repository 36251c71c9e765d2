import { entry } from '@/test/server/client';
import { startTestServer, testClock } from '@/test/server/testServer';

import { test as base, expect } from './support/fixtures';
import { daysAgo, see, tap, type } from './support/gestures';
import { inspect } from './support/inspect';
import { signIn } from './support/person';
import { expectScheduled, leaveAndReturn } from './support/system';

const clock = testClock('2025-01-05T12:00:00.000Z');
const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ clock });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

/** Runs in the page. */
async function storedNames() {
  const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const values = (await answer(indexedDB.open('middlewater'))).transaction('values').objectStore('values');
  return [
    ...(await answer(values.getAllKeys())),
    ...Object.keys(localStorage).filter((name) => name.startsWith('keychain:')),
  ];
}

async function expectWiped(phone) {
  await see(phone, 'Sign in with email');
  await expect
    .poll(async () => (await phone.evaluate(storedNames)).filter((name) => !name.includes('format')))
    .toEqual([]);
  await expectScheduled(phone, null);
}

test('Acceptance 11: confirming and typing DELETE erases the account, and signing in starts empty', async ({
  page,
  newPerson,
  server,
}) => {
  const person = await newPerson({ premium: true });
  await person.has('diary', daysAgo(0), entry(daysAgo(0), 'A note that must go'));
  await person.signInOn(page);
  await see(page, 'Streak: 1 day');
  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await see(page, 'cancel it separately');
  await inspect(page, 'delete-warning');
  await tap(page, 'Continue');
  await type(page, 'Type DELETE to confirm', 'DELET');
  await tap(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('Type the word DELETE');

  await type(page, 'Type DELETE to confirm', 'DELETE');
  await page.context().setOffline(true);
  await tap(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await inspect(page, 'delete-offline');
  await page.context().setOffline(false);
  await tap(page, 'Delete my account');
  await see(page, 'Your account has been deleted');
  await expectWiped(page);

  await signIn(page, server, person.email);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeEmpty();
  await type(page, 'Your name', 'Sam');
  await tap(page, 'Continue');
  await see(page, 'A gentle reminder?');
  await tap(page, 'Continue');
  await tap(page, 'Finish');
  await see(page, 'Streak: 0 days');
  const fresh = await server.signIn(person.email);
  expect(fresh.user.premium).toBe(false);
  expect((await fresh.sync()).records.filter(({ kind }) => kind !== 'profile')).toEqual([]);
});

test('Acceptance 11: a stale sign-in needs a fresh code, and a second phone is wiped a year on', async ({
  page,
  newPhone,
  newPerson,
  server,
}) => {
  const person = await newPerson();
  await person.has('profile', 'reminderTime', { value: '21:00' });
  const second = await newPhone();
  await person.signInOn(second);
  await expectScheduled(second, { time: '21:00', timeZone: 'UTC' });
  await second.context().setOffline(true);
  await person.signInOn(page);
  clock.advance(6 * 60_000);

  await page.goto('/delete-account');
  await tap(page, 'Continue');
  await type(page, 'Type DELETE to confirm', ' Delete ');
  await tap(page, 'Delete my account');
  await tap(page, 'Send me a code');
  await expect(page.getByRole('textbox', { name: 'Six-digit code' })).toBeVisible();
  await inspect(page, 'delete-code');
  expect(await person.stored('profile')).toContainEqual({ value: 'Robin' });
  await type(page, 'Six-digit code', server.codeFor(person.email));
  await expectWiped(page);

  clock.advance(365 * 86_400_000);
  await see(second, 'Hello, Robin');
  await second.context().setOffline(false);
  await leaveAndReturn(second);
  await expectWiped(second);
});
