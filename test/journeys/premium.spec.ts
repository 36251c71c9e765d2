import { formatDay } from '@/services/wording';

import { expect, test } from './support/fixtures';
import { daysAgo, see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';

/** Uses the fake store's page in a second tab, then comes back to the app. */
async function inTheStore(phone, control) {
  const store = await phone.context().newPage();
  await store.goto('/fake-store');
  await expect(store.locator('pre')).toContainText('outcome');
  const before = await store.locator('pre').innerText();
  await tap(store, control);
  await expect(store.locator('pre')).not.toHaveText(before);
  await store.close();
  await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

const isPremium = async (person) => (await person.call('GET', '/account')).body.premium;

test('a cancelled purchase is no error, and a failed one leaves the user free with a toast', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await person.signInOn(page);
  await page.goto('/paywall?for=skill');
  await tap(page, /^Monthly/, 'radio');
  await see(page, `then $5.99 a month. The first charge is on ${formatDay(daysAgo(-7), 'full')}`);
  await inspect(page, 'paywall');

  await inTheStore(page, 'Purchases are cancelled');
  await tap(page, 'Start 7-day free trial');
  await inTheStore(page, 'Purchases fail');
  await expect(page.getByRole('status')).toBeEmpty();
  await tap(page, 'Start 7-day free trial');
  await expect(page.getByRole('status')).toContainText("The purchase didn't go through");
  expect(await isPremium(person)).toBe(false);

  await tap(page, 'Restore purchase');
  await see(page, 'no running subscription');
  const opened = page.context().waitForEvent('page');
  await tap(page, 'Terms of use', 'link');
  await expect((await opened).getByRole('heading', { level: 1 })).toContainText('Terms');
  await page.goto('/paywall?for=newEntry');
  await see(page, 'Check my urges');
  await inspect(page, 'paywall-diary-full');
});

test('a trial that the server missed starts on reconnecting, then renews, is cancelled and ends', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await person.signInOn(page);
  await page.goto('/subscription');
  await tap(page, 'See Premium');
  await page.context().setOffline(true);
  await tap(page, 'Start 7-day free trial');
  await see(page, 'there is nothing more to pay');
  await page.context().setOffline(false);
  await see(page, 'Everything is open');
  await inspect(page, 'paywall-open');
  await tap(page, 'Continue');
  await see(page, `Your free trial ends on ${formatDay(daysAgo(-7), 'full')}`);
  await inspect(page, 'subscription');

  await inTheStore(page, 'Renew');
  await see(page, 'It renews on');
  await inTheStore(page, 'Cancel the renewal');
  await see(page, 'It is cancelled, and runs until');
  await inTheStore(page, 'Expire');
  await see(page, 'Premium ended on');
  expect(await isPremium(person)).toBe(false);
  await tap(page, 'See Premium');
  await see(page, 'The first charge is today');
});

test('premium holds offline until its time, and then ends by itself', async ({ page, newPerson }) => {
  await (await newPerson()).signInOn(page);
  await page.goto('/paywall');
  await tap(page, 'Start 7-day free trial');
  await tap(page, 'Continue');
  await expect(shown(page, /^Premium$/)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/subscription');
  await see(page, 'Your free trial ends on');
  await page.clock.fastForward(8 * 24 * 3_600_000);
  await see(page, 'Premium ended on');
});
