import { noteOn, start, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';
import { expectScheduled, leaveAndReturn, setNotifications, tapAndConfirm } from './support/system';

test('Scenario 17: one reminder follows a new time, a new zone and a new phone', async ({
  page,
  newPhone,
  newPerson,
}) => {
  const person = await newPerson();
  await person.signInOn(page);
  await tap(page, 'Settings');
  await tap(page, 'Daily reminder', 'switch');
  await tap(page, /^Every day at/);
  for (const time of ['21:00', '20:00']) {
    await page.getByLabel('Reminder time').fill(time);
    await expectScheduled(page, { time, timeZone: 'UTC' });
  }
  await page.evaluate(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'Asia/Tokyo' };
    };
  });
  await leaveAndReturn(page);
  await expectScheduled(page, { time: '20:00', timeZone: 'Asia/Tokyo' });
  await see(page, 'Everything is synced');

  const second = await newPhone();
  await person.signInOn(second);
  await expectScheduled(second, { time: '20:00', timeZone: 'UTC' });
  await page.getByLabel('Reminder time').fill('07:30');
  await expect.poll(() => person.stored('profile')).toContainEqual({ value: '07:30' });
  await leaveAndReturn(second);
  await expectScheduled(second, { time: '07:30', timeZone: 'UTC' });

  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expectScheduled(page, null);
});

test('a denied permission leads to the system settings, and the reminder starts on return', async ({
  page,
  newPerson,
}) => {
  await (await newPerson()).signInOn(page);
  await setNotifications(page, { answer: 'denied' });
  await tap(page, 'Settings');
  await tap(page, 'Daily reminder', 'switch');
  await see(page, 'Enable in system settings');
  await inspect(page, 'reminder-denied');
  await expectScheduled(page, null);

  await tapAndConfirm(page, 'Enable in system settings');
  await expect(shown(page, 'Enable in system settings')).toHaveCount(0);
  await expectScheduled(page, { time: '20:00', timeZone: 'UTC' });
  await tap(page, 'Daily reminder', 'switch');
  await expectScheduled(page, null);
});

test("a tap opens today's card, from a cold start too, and only once", async ({ page, newPerson }) => {
  await start(page, await newPerson());
  await setNotifications(page, { tapped: 'while running' });
  await expect(page).toHaveURL(`/entry/${today}`);
  await tap(page, 'Go back');
  await see(page, 'Hello, Robin');

  await page.evaluate(() =>
    localStorage.setItem('notifications', JSON.stringify({ tapped: 'while closed' })),
  );
  await page.goto('/');
  await expect(noteOn(page)).toBeVisible();
  await tap(page, 'Go back');
  await see(page, 'Hello, Robin');

  await page.goto('/');
  await tap(page, 'Settings');
  await tap(page, 'Go back');
  await see(page, 'Hello, Robin');
});
