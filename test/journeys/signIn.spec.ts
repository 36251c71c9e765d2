import { expect, test } from './support/fixtures';
import { see, tap, type } from './support/gestures';
import { inspect } from './support/inspect';

test('Scenario 20: an address and a code as people paste them reach the same account', async ({
  page,
  server,
  newPerson,
}) => {
  const { email } = await newPerson();
  await page.goto('/');
  await see(page, 'does not replace therapy');
  await inspect(page, 'welcome');
  await tap(page, 'Sign in with email');
  await type(page, 'Email address', ` ${email.toUpperCase()} `);
  await tap(page, 'Send me a code');
  await see(page, `We sent a code to ${email}`);
  await type(page, 'Six-digit code', server.codeFor(email).replace(/^\d{3}/, '$& '));
  await see(page, 'Hello, Robin');
  await page.reload();
  await see(page, 'Streak: 0 days');
  await inspect(page, 'home-empty');
});

test('a bad address, a dead server and a wrong code are each explained, and can be tried again', async ({
  page,
  server,
  newPerson,
}) => {
  const { email } = await newPerson();
  await page.goto('/');
  await tap(page, 'Sign in with email');
  await type(page, 'Email address', 'robin@');
  await tap(page, 'Send me a code');
  await expect(page.getByRole('alert')).toContainText('like name@example.com');

  await type(page, 'Email address', email);
  await page.context().setOffline(true);
  await tap(page, 'Send me a code');
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await inspect(page, 'sign-in-offline');
  await page.context().setOffline(false);
  await tap(page, 'Try again');

  await see(page, 'Check your email');
  await type(page, 'Six-digit code', server.codeFor(email) === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toContainText('code');
  await inspect(page, 'sign-in-wrong-code');
  await tap(page, 'Send a new code');
  await see(page, 'A new code is on its way');
  await type(page, 'Six-digit code', server.codeFor(email));
  await see(page, 'Hello, Robin');
});
