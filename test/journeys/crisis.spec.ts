import { crisisPages } from '@/content/understandingCrisis';
import { practiceOn } from '@/test/phone/records';

import { removeDialer, watchDialer } from './support/dialer';
import { answer, before, hasEntry, start, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';

async function expectCallsInView(page) {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const name of ['Call 988', 'Call 911']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });
}

test('signed out and offline, one tap reaches the numbers, the skills and the pages', async ({ page }) => {
  await page.goto('/');
  await see(page, 'Sign in with email');
  await page.context().setOffline(true);
  const dialled = await watchDialer(page);
  await tap(page, "I'm struggling");
  await see(page, 'does not replace therapy');
  await inspect(page, 'crisis');

  await expectCallsInView(page);
  for (const name of ['Call 988', 'Call 911', 'Text 988']) await tap(page, name);
  expect(await dialled()).toEqual(['tel:988', 'tel:911', 'sms:988']);
  await expect(shown(page, 'Emergency services: 911')).toHaveCSS('user-select', 'text');
  await expect(shown(page, /premium|trial|United States/i)).toHaveCount(0);

  for (const { id, title, summary } of crisisPages) {
    await tap(page, title);
    await see(page, summary);
    await expect(button(page, 'Call 988')).toBeVisible();
    if (['urges', 'telling-someone'].includes(id)) await inspect(page, `crisis-learn-${id}`);
    await tap(page, 'Go back');
  }
  await tap(page, /^My safety plan/);
  await see(page, 'A plan is private');
  await inspect(page, 'plan-closed');
  await tap(page, 'Go back');
  await tap(page, "I'm struggling");
  await expect(button(page, 'Call 988')).toBeInViewport({ ratio: 1 });
  await tap(page, "I'm okay for now");
  await see(page, 'Sign in with email');
});

test("a phone shows its own country's lines, or says whose they are", async ({ newPhone, newPerson }) => {
  const british = await newPhone({ locale: 'en-GB' });
  await british.goto('/crisis');
  const dialled = await watchDialer(british);
  for (const name of ['Call 116 123', 'Call 999', 'Text SHOUT to 85258']) await tap(british, name);
  expect(await dialled()).toEqual(['tel:116123', 'tel:999', 'sms:85258?body=SHOUT']);
  await expect(shown(british, '988')).toHaveCount(0);

  const robin = await newPerson();
  await robin.has('profile', 'crisisLine', { value: '988' });
  await robin.has('profile', 'emergencyNumber', { value: '911' });
  await british.goto('/');
  await robin.signInOn(british);
  await tap(british, "I'm struggling");
  await expect(button(british, /^Call /)).toHaveText([/988/, /911/, /116 123/, /999/]);

  const kenyan = await newPhone({ locale: 'en-KE' });
  await kenyan.goto('/crisis');
  await see(kenyan, 'United States crisis line: 988');
  await see(kenyan, 'United States emergency: 911');
  const opened = await watchDialer(kenyan);
  await tap(kenyan, 'Open the dialer');
  await tap(kenyan, 'Find a local line', 'link');
  expect(await opened()).toEqual(['tel:', 'https://findahelpline.com']);

  await removeDialer(kenyan);
  await tap(kenyan, 'Text 988');
  await see(kenyan, "Messages didn't open. Text 988 from any phone.");
  await tap(kenyan, 'Call 988');
  await see(kenyan, "The call didn't start. Dial 988 from any phone.");
  await inspect(kenyan, 'crisis-elsewhere-no-dialer');
});

test('each visit is logged with its choice, and skills that have helped are marked in place', async ({
  page,
  newPerson,
}) => {
  const robin = await newPerson();
  for (const [skillId, helpfulness] of [
    ['self-soothe', 5],
    ['accepts', 1],
  ]) {
    const practice = practiceOn('2025-03-01', { skillId, helpfulness });
    await robin.has('practices', practice.id, practice);
  }
  await robin.signInOn(page);
  await watchDialer(page);

  await tap(page, "I'm struggling");
  await expect(button(page, /Has helped you/)).toHaveText([/Self-Soothe/]);
  await expect(button(page, /^(STOP|Distract|Self-Soothe|Pros)/)).toHaveText([
    /STOP/,
    /ACCEPTS/,
    /Self-Soothe/,
    /Pros/,
  ]);
  await expect
    .poll(() => robin.stored('crisis-events'))
    .toMatchObject([{ trigger: 'manual', choice: 'dismissed', diaryEntryId: null }]);

  const logged = async () => (await robin.stored('crisis-events')).map(({ choice }) => choice).sort();
  await tap(page, 'Call 988');
  await expect.poll(logged).toEqual(['calledLine']);
  for (const [name, address, choice] of [
    [/^STOP/, '/crisis/skill/stop', 'openedSkill'],
    [/^Crisis meditation/, '/crisis/meditation', 'meditated'],
  ]) {
    await tap(page, name);
    await expect(page).toHaveURL(address);
    await expect.poll(logged).toEqual([choice]);
    await tap(page, 'Go back');
  }
  await tap(page, "I'm okay for now");
  await see(page, 'Hello, Robin');
  await tap(page, "I'm struggling");
  await expect.poll(logged).toEqual(['dismissed', 'meditated']);
  await tap(page, "I'm okay for now");
  await expect.poll(logged).toEqual(['meditated', 'okay']);

  for (const name of [/^My safety plan/, crisisPages[0].title]) {
    await tap(page, "I'm struggling");
    await tap(page, name);
    await expect(page).toHaveURL(/crisis\/./);
    await tap(page, 'Call 988');
    await tap(page, 'Go back');
    await tap(page, "I'm okay for now");
  }
  await expect.poll(logged).toEqual(['calledLine', 'calledLine', 'meditated', 'okay']);

  await page.goto('/crisis/plan');
  await see(page, 'Best written in a calm moment');
  await watchDialer(page);
  await tap(page, 'Text 988');
  await expect.poll(logged).toEqual(['calledLine', 'calledLine', 'calledLine', 'meditated', 'okay']);
});

test('Home asks how things are on the day after a check-in, once, on any phone', async ({
  page,
  newPhone,
  newPerson,
}) => {
  const robin = await newPerson();
  const id = crypto.randomUUID();
  await robin.has('crisis-events', id, {
    id,
    diaryEntryId: null,
    date: '2025-03-01',
    triggeredAt: '2025-03-01T22:00:00Z',
    trigger: 'diary',
    choice: 'okay',
  });
  await page.clock.setFixedTime('2025-03-02T10:00:00Z');
  await robin.signInOn(page);
  await see(page, 'How are things today?');
  await inspect(page, 'home-day-after');
  await tap(page, 'A bit better');
  await tap(page, 'Open my safety plan');
  await see(page, 'Best written in a calm moment');
  await expect.poll(() => robin.stored('profile')).toContainEqual({ value: '2025-03-01' });

  const other = await newPhone();
  await other.clock.setFixedTime('2025-03-02T11:00:00Z');
  await robin.signInOn(other);
  await expect(shown(other, 'How are things today?')).toHaveCount(0);
});

test("the check-in's words follow the cause and the day, with both calls in view on a small phone", async ({
  page,
  newPerson,
}) => {
  test.slow();
  const robin = await newPerson();
  await robin.has('diary-fields', 'binge', {
    id: 'binge',
    label: 'Binge',
    group: 'urge',
    measure: 'scale',
    retired: false,
    createdAt: '2024-01-01T00:00:00Z',
  });
  for (const days of [2, 3]) await hasEntry(robin, before(days), '', { emotions: { sadness: 5 } });
  await start(page, robin);
  const rated = (name, level) => () => page.getByRole('slider', { name }).press(level);
  const acted = (urge) => () => answer(page, `Acted on: ${urge}`, 'Yes');

  // Each change adds a more pressing cause to the same card.
  for (const [date, change, words, first, picture] of [
    [today, acted('Quitting therapy'), 'Therapy can be hard going', '988'],
    [today, rated('Sadness', '5'), 'Things have been heavy lately', '988'],
    [today, acted('Binge'), 'That sounds like a hard day', '988'],
    [today, rated('Self-harm', '3'), 'Are you safe right now?', '988'],
    [today, acted('Substance use'), 'took more than usual', '911'],
    [today, acted('Self-harm'), 'You deserve care', '911'],
    [today, acted('Suicidal thoughts'), 'Some harm shows later', '911', 'check-in'],
    [before(1), rated('Self-harm', '4'), 'How are things now?', '988'],
    [before(1), acted('Suicidal thoughts'), 'And how are things today?', '911'],
  ]) {
    await page.goto(`/entry/${date}`);
    await change();
    await tap(page, 'Save');
    await see(page, words);
    await see(page, 'Nobody reads or monitors your entries');
    await expect(page).toHaveURL('/crisis');
    await expect(button(page, /^Call /).first()).toContainText(first);
    if (picture) await inspect(page, picture);
    await expectCallsInView(page);
  }
});

test('a crash leaves a calm page that still calls', async ({ page }) => {
  await page.goto('/');
  await see(page, 'Sign in with email');
  const dialled = await watchDialer(page);
  await page.evaluate(
    () =>
      void Object.defineProperty(navigator, 'languages', {
        configurable: true,
        get() {
          throw new Error('The locale is unreadable');
        },
      }),
  );
  await tap(page, "I'm struggling");
  await see(page, 'Something went wrong');
  await page.evaluate(() => delete navigator.languages);
  await expectCallsInView(page);
  await inspect(page, 'crash');
  await tap(page, 'Call 911');
  expect(await dialled()).toEqual(['tel:911']);
  await tap(page, 'Try again');
  await expect(button(page, "I'm struggling")).toBeVisible();
});
