import { readFile } from 'node:fs/promises';

import { limits } from '@middlewater/core/limits';
import { emptyPlan, holdsContacts, planParts } from '@middlewater/core/safetyPlan';

import { readyMessage } from '@/content/checkIn';
import { helpNumbers } from '@/services/crisis/numbers';
import { planDocument } from '@/services/safetyPlan/planDocument';

import { watchDialer } from './support/dialer';
import { expect, test } from './support/fixtures';
import { see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';
import { countPages } from './support/printing';
import { leaveAndReturn, tapAndConfirm, turnOnLock, unlock } from './support/system';

async function openPlan(phone) {
  await tap(phone, "I'm struggling");
  await tap(phone, /^My safety plan/);
}

test('write a plan, then call a contact from Crisis offline', async ({ page, newPhone, newPerson }) => {
  const robin = await newPerson();
  await robin.signInOn(page);
  await page.context().setOffline(true);
  const dialled = await watchDialer(page);
  await openPlan(page);
  await inspect(page, 'plan-blank');
  await tap(page, 'Start my plan');

  await tap(page, "I can't sleep", 'checkbox');
  await type(page, 'A warning sign', 'I keep the curtains');
  await tap(page, "I'm struggling");
  await tap(page, 'Go back');
  await tap(page, 'Go back');
  await tap(page, 'Edit: My warning signs');
  await expect(page.getByRole('textbox')).toHaveValue('I keep the curtains');
  await tap(page, "I can't sleep", 'checkbox');
  await tap(page, 'Go back');

  await tap(page, 'Start my plan');
  await tap(page, 'Add');
  await tap(page, 'I keep the curtains');
  await inspect(page, 'plan-edit-item');
  await page.getByRole('dialog').getByRole('textbox').fill('I keep the curtains shut');
  await tap(page, 'Save');
  await tap(page, 'I feel like a burden', 'checkbox');
  await inspect(page, 'plan-builder');
  await tap(page, 'Next');
  await expect(page.getByRole('heading', { name: /on your own/ })).toBeFocused();
  for (const example of ['Take a shower', 'Do a puzzle']) await tap(page, example, 'checkbox');
  await tap(page, 'Next');
  await type(page, 'A person or a place', '</li><script>Tom & Jo');
  await tap(page, 'Next');

  await type(page, 'Name', 'Sam');
  await type(page, 'Phone number (optional)', 'ask Jo');
  await tap(page, 'Next');
  await see(page, 'Enter one phone number');
  await type(page, 'Phone number (optional)', '+44 (0)20 7946-0000');
  await tap(page, 'Add');
  await see(page, 'My best friend');
  await inspect(page, 'plan-builder-people');
  await tap(page, 'Next');
  await tap(page, 'My therapist');
  await type(page, 'Phone number (optional)', '(202) 555-0143 ext. 12');
  await tap(page, 'Next');
  await tap(page, 'Skip for now');
  await tap(page, 'My pet', 'checkbox');
  await tap(page, 'Done');
  await see(page, 'Start at the top');
  await expect(page.getByRole('button', { name: 'Call 911' }).first()).toBeInViewport({ ratio: 1 });
  await inspect(page, 'plan');

  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share as a PDF')]);
  expect(file.suggestedFilename()).toMatch(/^Middlewater-page-[\d-]+\./);
  const printer = await newPhone();
  expect(await countPages(printer, await readFile(await file.path(), 'utf8'), 'A4', 'plan')).toBe(1);
  await see(printer, '</li><script>Tom & Jo');

  await tap(page, 'Go back');
  await see(page, 'My people');
  await inspect(page, 'crisis-people');
  for (const name of ['Call Sam', 'Text Sam', 'Call My therapist']) await tap(page, name);
  expect(await dialled()).toEqual([
    'tel:+442079460000',
    `sms:+442079460000?body=${encodeURIComponent(readyMessage)}`,
    'tel:2025550143,12',
  ]);

  await page.context().setOffline(false);
  await expect
    .poll(() => robin.stored('safety-plan'))
    .toEqual([
      {
        warningSigns: ['I keep the curtains shut', 'I feel like a burden'],
        byMyself: ['Take a shower', 'Do a puzzle'],
        distractions: ['</li><script>Tom & Jo'],
        people: [{ name: 'Sam', phone: '+44 (0)20 7946-0000' }],
        professionals: [{ name: 'My therapist', phone: '(202) 555-0143 ext. 12' }],
        surroundings: [],
        reasons: ['My pet'],
      },
    ]);
  expect(await robin.stored('replaced-versions')).toEqual([]);
});

test('when two phones change the plan, the loser can be read and restored, and neither is lost', async ({
  page,
  newPhone,
  newPerson,
}) => {
  const robin = await newPerson();
  await robin.has('safety-plan', 'plan', { ...emptyPlan, warningSigns: ['I go quiet'] });
  const other = await newPhone();
  for (const [phone, example] of [
    [page, 'Take a shower'],
    [other, 'Do a puzzle'],
  ]) {
    await robin.signInOn(phone);
    await phone.context().setOffline(true);
    await openPlan(phone);
    await tap(phone, 'Edit: What I can do by myself');
    await tap(phone, example, 'checkbox');
    await tap(phone, 'Done');
  }
  const standing = async () => (await robin.stored('safety-plan'))[0].byMyself;
  await other.context().setOffline(false);
  await expect.poll(standing).toEqual(['Do a puzzle']);
  await page.context().setOffline(false);
  await see(page, 'Do a puzzle');
  await see(page, 'That one has been kept too');
  await inspect(page, 'plan-conflict');

  await tap(page, 'Read 1 Replaced version');
  await see(page, 'Take a shower');
  await inspect(page, 'plan-history');
  await tap(page, 'Restore this version');
  await see(page, 'Start at the top');
  await see(page, 'Take a shower');
  await expect(shown(page, 'Do a puzzle')).toHaveCount(0);
  await expect.poll(standing).toEqual(['Take a shower']);
  await expect
    .poll(() => robin.stored('replaced-versions'))
    .toMatchObject([{ data: { byMyself: ['Do a puzzle'] } }]);
});

test('a plan prints on one page, from a short one to one at every limit', async ({ page }) => {
  const words =
    'When I notice that I am going over the same argument, I walk to the corner shop and ring my brother on the way home, however late it is';
  for (const [count, length] of [
    [3, 40],
    [4, 70],
    [5, 60],
    [6, 100],
    [8, 50],
    [10, 70],
    [limits.planLines, limits.planLine],
  ]) {
    const contact = { name: words.slice(0, length / 2), phone: '+44 (0)20 7946 0000 extension 123456' };
    const plan = Object.fromEntries(
      planParts.map((part) => [
        part,
        Array(count).fill(holdsContacts(part) ? contact : words.slice(0, length)),
      ]),
    );
    const { content } = planDocument(plan, helpNumbers({}, 'GB'), '2025-03-01');
    for (const format of ['A4', 'Letter']) {
      expect(await countPages(page, content, format, `plan-${count}x${length}`), `${count} × ${length}`).toBe(
        1,
      );
    }
  }
});

test('behind the lock, Crisis is logged and shows nothing of the plan or its people', async ({
  page,
  newPerson,
}) => {
  const robin = await newPerson();
  await robin.has('safety-plan', 'plan', {
    ...emptyPlan,
    reasons: ['My niece'],
    people: [{ name: 'Priya', phone: '555 0100' }],
  });
  await robin.signInOn(page);
  await turnOnLock(page);
  await leaveAndReturn(page);
  await see(page, 'Middlewater is locked');
  await openPlan(page);
  await see(page, 'A plan is private');
  await expect(page.getByText(/Priya|555 0100|My niece/)).toHaveCount(0);
  await expect.poll(() => robin.stored('crisis-events')).toHaveLength(1);

  await inspect(page, 'plan-locked');
  await unlock(page);
  await see(page, 'My niece');
  await tap(page, 'Go back');
  await see(page, 'Priya');

  // As on coming back from a call. With nobody to answer it, the system's prompt is cancelled.
  await leaveAndReturn(page);
  await tap(page, /^Unlock to see my people/);
  await expect(page.getByText(/Priya|555 0100|My niece/)).toHaveCount(0);
  await inspect(page, 'crisis-locked');
  await tapAndConfirm(page, /^Unlock to see my people/);
  await see(page, 'Priya');
  await expect(page).toHaveURL(/\/crisis$/);
});
