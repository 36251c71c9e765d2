import { hasEntry, noteOn, start, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { rate, see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';
import { skipTo } from './support/practising';
import { leaveAndReturn, setNotifications, tapAndConfirm, turnOnLock, unlock } from './support/system';

const note = 'Only I should read this';
const lockSwitch = (phone) => phone.getByRole('switch', { name: /^App lock/ });

/** Checks every word that is drawn, and every button that can be reached. */
async function expectOnlyTheLock(phone) {
  await see(phone, 'Middlewater is locked');
  await expect(phone.getByRole('button')).toHaveText([/I'm struggling/, /Unlock/]);
  const lines = (await phone.locator('body').innerText()).split('\n').filter((line) => /\w/.test(line));
  expect(lines).toEqual([
    "I'm struggling",
    'Middlewater is locked',
    'Open it the way you open your phone.',
    'Help is never locked. The button at the top always works.',
    'Unlock',
  ]);
}

test.beforeEach(async ({ page, newPerson }) => {
  const person = await newPerson();
  await hasEntry(person, today, note);
  await start(page, person);
  await turnOnLock(page);
});

test('no link, notification or back button gets past the lock, and help still works', async ({ page }) => {
  for (const link of [
    '/',
    '/welcome',
    '/onboarding',
    '/settings',
    '/delete-account',
    '/safety-plan',
    `/entry/${today}`,
    '/diary',
  ]) {
    await page.goto(link);
    await expectOnlyTheLock(page);
  }
  await inspect(page, 'locked');
  // With nobody to answer it, the system's prompt is cancelled.
  await tap(page, 'Unlock');
  await expectOnlyTheLock(page);

  await page.context().setOffline(true);
  await tap(page, "I'm struggling");
  await see(page, 'Call 988');
  await tap(page, /^STOP/);
  await skipTo(page, 'Take a step back');
  await setNotifications(page, { tapped: 'tonight' });
  await expectOnlyTheLock(page);
  await unlock(page);
  await expect(noteOn(page)).toHaveValue(note);

  await page.context().setOffline(false);
  await page.goto('/');
  await unlock(page);
  await tap(page, 'Settings');
  await leaveAndReturn(page);
  await page.goBack();
  await expectOnlyTheLock(page);
});

test('leaving hides a sheet, a toast and an open check-in, and unlocking brings back all as it was', async ({
  page,
}) => {
  await tap(page, 'Settings');
  await tap(page, /^Robin/);
  await tap(page, 'Save');
  await see(page, 'Name saved');
  await leaveAndReturn(page);
  await expectOnlyTheLock(page);
  await unlock(page);
  await tap(page, 'Sign out');
  await leaveAndReturn(page);
  await expectOnlyTheLock(page);
  await unlock(page);
  await tap(page, 'Stay signed in');
  await tap(page, 'Go back');

  await tap(page, "Edit today's card");
  await noteOn(page).fill('Half of a thought, and');
  await leaveAndReturn(page);
  await expectOnlyTheLock(page);
  await unlock(page);
  await expect(noteOn(page)).toHaveValue('Half of a thought, and');

  const title = page.getByRole('heading', { level: 1 });
  await tap(page, "I'm struggling");
  await see(page, 'Call 988');
  const forAnyone = await page.getByRole('main').innerText();
  await tap(page, 'Go back');
  await rate(page, /self-harm/i, 4);
  await tap(page, 'Save');
  await see(page, "I'm okay for now");
  expect(forAnyone).not.toContain(await title.innerText());
  await leaveAndReturn(page);
  await expect.poll(async () => forAnyone.includes(await title.innerText())).toBe(true);
  await see(page, 'Call 988');
  await tap(page, "I'm okay for now");
  await expectOnlyTheLock(page);
});

test('turning the lock off takes the owner, and a phone with no passcode is not locked for good', async ({
  page,
}) => {
  await tap(page, 'Settings');
  await tap(page, /^App lock/, 'switch');
  await expect(lockSwitch(page)).toBeChecked();
  await tapAndConfirm(page, /^App lock/, 'switch');
  await leaveAndReturn(page);
  await expect(lockSwitch(page)).not.toBeChecked();
  await tapAndConfirm(page, /^App lock/, 'switch');
  await expect(lockSwitch(page)).toBeChecked();

  await page.evaluate(() => localStorage.setItem('passcode', 'none'));
  await leaveAndReturn(page);
  await tap(page, 'Unlock');
  await see(page, 'The app lock is off');
  await tap(page, /^App lock/, 'switch');
  await expect(page.getByRole('alert')).toContainText('Set a passcode');
  await leaveAndReturn(page);
  await expect(lockSwitch(page)).not.toBeChecked();
  await expect(shown(page, 'Middlewater is locked')).toHaveCount(0);
});

test('a meditation plays on while the app is locked, from Crisis too', async ({ page }) => {
  const timer = page.getByRole('timer');
  const pause = page.getByRole('button', { name: 'Pause', exact: true, includeHidden: true });
  // The timer follows the sound, so it moves only while that plays.
  async function expectPlaying() {
    await expect(pause).toBeVisible();
    await expect(timer).not.toHaveText(await timer.innerText());
  }

  await tap(page, "I'm struggling");
  await tap(page, /^Crisis meditation/);
  await expectPlaying();
  await leaveAndReturn(page);
  await expectPlaying();
  await page.goto('/crisis');
  await tap(page, /^Crisis meditation/);
  await expectPlaying();

  await page.goto('/meditation/daily-reset');
  await unlock(page);
  await tap(page, 'Play');
  await expectPlaying();
  await leaveAndReturn(page);
  await expectOnlyTheLock(page);
  await expect(pause).toBeAttached();
  await unlock(page);
  await expectPlaying();
});
