import { answer, before, hasEntry, listed, noteOn, saveCard, start, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { openTab, rate, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';

async function expectCheckIn(page, title = 'Are you safe right now?') {
  await see(page, title);
  await expect(page.getByRole('button', { name: /^Call.*988/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call.*911/ })).toBeVisible();
}

test('Acceptance 5: self-harm at 3 opens the check-in with call buttons, and an event is logged', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await start(page, person);
  await tap(page, "Fill in today's card");
  await rate(page, 'Self-harm', 2);
  await expect(shown(page, 'Get help now')).toBeHidden();
  await rate(page, 'Self-harm', 3);
  await see(page, 'Get help now');
  await inspect(page, 'editor-help');
  await page
    .getByRole('button', { name: 'Save', exact: true })
    .evaluate((save) => (save.click(), save.click()));
  await expectCheckIn(page);
  await tap(page, "I'm okay for now");
  await see(page, 'Filled in.');

  await expect.poll(() => person.stored('diary')).toMatchObject([{ crisisFlag: true }]);
  const [{ id }] = await person.stored('diary');
  await expect
    .poll(() => person.stored('crisis-events'))
    .toMatchObject([{ trigger: 'diary', diaryEntryId: id, choice: 'okay' }]);
});

test('Scenario 14: a full disk or an overlong note keeps the words on screen, and the check-in still opens', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await start(page, person);
  await tap(page, "Fill in today's card");
  await rate(page, 'Suicidal thoughts', 4);
  const overlong = 'so tired '.repeat(223);
  await type(page, 'Note', overlong);
  await tap(page, 'Save');
  await expectCheckIn(page);
  await tap(page, "I'm okay for now");
  await see(page, 'Shorten your note to 2000 characters');
  await expect(noteOn(page)).toHaveValue(overlong);

  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await type(page, 'Note', 'Words that must not be lost');
  await tap(page, 'Save');
  await expectCheckIn(page);
  await tap(page, "I'm okay for now");
  await see(page, 'Your phone may be out of space');
  await expect(noteOn(page)).toHaveValue('Words that must not be lost');
  await inspect(page, 'editor-disk-full');

  await freeSpace.evaluate((free) => void free());
  await saveCard(page);
  await expect.poll(() => person.stored('diary')).toMatchObject([{ note: 'Words that must not be lost' }]);
});

test('Acceptance 6: at 30 entries every way to a new one opens the Paywall, while edits and the urge check work', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  for (let days = 2; days < 32; days++) {
    await hasEntry(
      person,
      before(days),
      days % 3 ? '' : 'Walked by the river, then rang my sister for a long talk',
      { emotions: { sadness: days % 4, anxiety: days % 3, joy: days % 5 } },
    );
  }
  await start(page, person);
  async function expectPaywall() {
    await see(page, 'Your free diary is full');
    await tap(page, 'Go back');
  }
  await tap(page, "Fill in today's card");
  await expectPaywall();
  await page.goto(`/entry/${today}`);
  await expectPaywall();
  await openTab(page, 'Diary');
  await inspect(page, 'diary-full');
  await tap(page, '14 May 2024');
  await expectPaywall();

  await tap(page, 'Show all 13 days');
  await listed(page, 'Wed 1 May').click();
  await type(page, 'Note', 'Still mine to change');
  await saveCard(page);
  await expect(listed(page, 'Wed 1 May')).toContainText(/Synced.*Still mine to change/);

  await tap(page, "Add today's entry");
  await see(page, 'Your free diary is full');
  await tap(page, /^Check my urges/);
  await answer(page, 'Acted on: Substance use', 'Yes');
  await inspect(page, 'urge-check');
  await tap(page, 'Check in');
  await expectCheckIn(page, 'Do you need medical help now?');
  await tap(page, "I'm okay for now");
  await expect(shown(page, 'Your free diary is full')).toBeHidden();
  await expect.poll(() => person.stored('crisis-events')).toMatchObject([{ diaryEntryId: null }]);

  await page.goto('/urge-check');
  await tap(page, 'No urges today', 'checkbox');
  await tap(page, 'Check in');
  await see(page, 'Thank you for checking');
  await inspect(page, 'urge-check-calm');
  expect(await person.stored('diary')).toHaveLength(30);
});
