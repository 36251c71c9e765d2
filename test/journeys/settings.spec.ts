import { supportEmail } from '@/dev/server/backend';
import { entry } from '@/test/server/client';
import { queryAll } from '@/test/server/postgres';

import { watchDialer } from './support/dialer';
import { expect, test } from './support/fixtures';
import { button, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';

async function sendTicket(phone, message) {
  await type(phone, 'How can we help?', message);
  await tap(phone, 'Send');
  await expect(phone.getByRole('textbox')).toBeEmpty();
}

test('the name and the streak can be changed, and premium rows are locked when free', async ({
  page,
  newPerson,
}) => {
  await (await newPerson()).signInOn(page);
  await tap(page, 'Settings');
  await see(page, 'Everything is synced');
  await see(page, 'does not replace therapy');
  await see(page, /^Middlewater \d+\.\d+\.\d+$/);
  await inspect(page, 'settings');

  for (const row of [/^Export.*Locked/, /^Priority support.*Locked/]) {
    await tap(page, row);
    await expect(page).toHaveURL(/paywall/);
    await tap(page, 'Go back');
  }
  const opened = page.context().waitForEvent('page');
  await tap(page, 'Privacy policy');
  await expect((await opened).getByRole('heading', { level: 1 })).toContainText(/privacy/i);
  await (await opened).close();

  await tap(page, /^Hide the streak/, 'switch');
  await tap(page, /^Robin/);
  await type(page, 'Your name', 'Robbie');
  await inspect(page, 'settings-profile');
  await tap(page, 'Go back');
  await tap(page, /^Robin/);
  await tap(page, 'Save');
  await expect(page).toHaveURL('/settings');
  await tap(page, 'Go back');
  await see(page, 'Hello, Robbie');
  await expect(shown(page, 'Streak:')).toHaveCount(0);

  await page.goto('/support');
  await see(page, 'Part of Premium');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await inspect(page, 'support-free');
});

test('Scenario 20: a number as people write it reaches the dialer', async ({ page, newPerson }) => {
  await (await newPerson()).signInOn(page);
  await tap(page, 'Settings');
  await tap(page, /^Crisis numbers/);
  await type(page, 'Crisis line', '988 or 741741');
  await type(page, 'Emergency number', '');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/one phone number/, 'Enter a phone number.']);
  await inspect(page, 'settings-numbers');

  await type(page, 'Crisis line', '+44 (0)20 7946-0000');
  await type(page, 'Emergency number', ' 999 ');
  await tap(page, 'Save');
  await see(page, '+44 (0)20 7946-0000 and 999');
  const dialled = await watchDialer(page);
  await tap(page, "I'm struggling");
  await tap(page, /^Call \+44/);
  await expect.poll(dialled).toEqual(['tel:+442079460000']);
  await expect(shown(page, '988')).toHaveCount(0);
});

test('a ticket written offline keeps its draft, and is mailed once', async ({ page, newPerson, server }) => {
  const person = await newPerson({ premium: true });
  const message = 'The bell is <b>too quiet</b>.\nCan it be louder?';
  const mailed = () => server.mail.messages(supportEmail).filter(({ text }) => text.includes(person.email));
  await person.signInOn(page);
  await page.context().setOffline(true);
  await tap(page, 'Settings');
  await tap(page, /^Priority support/);
  await see(page, 'not for emergencies');
  await tap(page, 'Send');
  await expect(page.getByRole('alert')).toHaveText('Tell us what you need help with.');
  await type(page, 'How can we help?', message);
  await tap(page, 'Go back');
  await tap(page, /^Priority support/);
  await tap(page, 'Send');
  await see(page, 'Waiting to send');
  await inspect(page, 'support-offline');

  // The server takes the ticket, but its first answer never arrives.
  await page.route('**/api/tickets/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.context().setOffline(false);
  await expect.poll(mailed).toHaveLength(1);
  await tap(page, 'Go back');
  await tap(page, 'Sync now');
  await see(page, 'Everything is synced');
  await tap(page, /^Priority support/);
  await see(page, /^Sent$/);

  // Mail goes in order, so a repeat of the first would arrive before this one.
  await sendTicket(page, 'And thank you for the rain.');
  await expect
    .poll(() => mailed().map(({ subject, text }) => [subject.split(' ')[0], text.split('\n\n')[1].trim()]))
    .toEqual([
      ['[Priority]', message],
      ['[Priority]', 'And thank you for the rain.'],
    ]);
});

test('Scenario 12: expiry keeps three pending records, and a refusal is explained', async ({
  page,
  newPerson,
  server,
}) => {
  const person = await newPerson({ premium: true });
  const refuse = (status, code, message) => (route) => route.fulfill({ status, json: { code, message } });
  await person.signInOn(page);
  await tap(page, 'Settings');
  await see(page, 'Everything is synced');
  const signedInCalls = /\/api\/(tickets|sync|account|auth\/refresh)/;
  await page.route(signedInCalls, refuse(401, 'unauthorized', 'Please sign in again.'));
  await tap(page, 'Sign out');
  await see(page, "We couldn't check that your account has everything");
  await tap(page, 'Stay signed in');
  await tap(page, /^Priority support/);
  for (const nth of ['first', 'second', 'third']) await sendTicket(page, `The ${nth} thing that I wrote`);
  await tap(page, 'Go back');
  await see(page, '3 changes waiting to sync');

  await tap(page, 'Sign in again');
  await tap(page, 'Send me a code');
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.route('**/api/tickets/*', refuse(400, 'invalid', 'That message is too long.'));
  await page.unroute(signedInCalls);
  await type(page, 'Six-digit code', server.codeFor(person.email));
  await see(page, "3 changes couldn't sync");
  await see(page, 'That message is too long.');
  await inspect(page, 'settings-refused');

  await page.unrouteAll();
  await tap(page, 'Sync now');
  await see(page, 'Everything is synced');
  expect(await person.stored('tickets')).toHaveLength(3);
});

test('Scenario 12: signing out says "3" and asks, and the next account sees none of them', async ({
  page,
  newPerson,
}) => {
  const [person, next] = [await newPerson({ premium: true }), await newPerson({ premium: true })];
  await person.signInOn(page);
  await tap(page, 'Settings');
  await see(page, 'Everything is synced');
  await page.context().setOffline(true);
  await tap(page, /^Priority support/);
  for (const nth of ['first', 'second', 'third']) await sendTicket(page, `The ${nth} thing that I wrote`);
  await type(page, 'How can we help?', 'A thing that I wrote and never sent');
  await tap(page, 'Go back');
  await tap(page, 'Sign out');
  await see(page, 'would lose 3 changes that have not synced and 1 unsaved draft');
  await inspect(page, 'sign-out');
  await tap(page, 'Stay signed in');
  await see(page, '3 changes waiting to sync');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
  await see(page, 'Sign in with email');

  await page.context().setOffline(false);
  await next.signInOn(page);
  await tap(page, 'Settings');
  await see(page, 'Everything is synced');
  await tap(page, /^Priority support/);
  await expect(page.getByRole('textbox')).toBeEmpty();
  await expect(shown(page, 'that I wrote')).toHaveCount(0);
  expect([...(await next.stored('tickets')), ...(await person.stored('tickets'))]).toEqual([]);
});

test('after a restore, signing out asks while it cannot check, and waits while it can', async ({
  page,
  newPerson,
  server,
}) => {
  const person = await newPerson();
  await person.has('diary', '2024-05-03', entry('2024-05-03', 'The only copy'));
  await person.signInOn(page);
  await tap(page, 'Settings');
  await see(page, 'Everything is synced');
  await page.route('**/api/sync*', (route) => route.abort());
  await queryAll(
    server.databaseUrl,
    `delete from records where account_id = '${person.user.id}';
     delete from mutations where account_id = '${person.user.id}';
     update accounts set epoch = gen_random_uuid() where id = '${person.user.id}'`,
  );
  await tap(page, 'Sign out');
  await see(page, "We couldn't check that your account has everything");
  await expect(button(page, 'Sign out anyway')).toBeVisible();
  await tap(page, 'Stay signed in');

  await page.unroute('**/api/sync*');
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await see(page, 'Sign in with email');
  expect(await person.stored('diary')).toMatchObject([{ note: 'The only copy' }]);
});

test('past tickets stay within reach once premium has lapsed', async ({ page, newPerson }) => {
  const person = await newPerson({ premium: true });
  await person.signInOn(page);
  await tap(page, 'Settings');
  await tap(page, /^Priority support/);
  await sendTicket(page, 'Written while I had premium');
  await see(page, /^Sent$/);

  await page.route('**/api/account', async (route) => {
    const account = await (await route.fetch()).json();
    await route.fulfill({ json: { ...account, premium: false, premiumUntil: null } });
  });
  await page.goto('/settings');
  await see(page, 'You are on the free plan');
  await tap(page, /^Priority support/);
  await see(page, 'Written while I had premium');
});
