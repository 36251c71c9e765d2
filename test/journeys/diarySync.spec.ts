import { entryFor } from '@/test/phone/records';

import { before, hasEntry, listed, saveCard, start } from './support/diary';
import { expect, test } from './support/fixtures';
import { openTab, rate, see, tap, type } from './support/gestures';
import { inspect } from './support/inspect';

async function writeToday(phone, note) {
  await openTab(phone, 'Diary');
  await tap(phone, "Add today's entry");
  await rate(phone, 'Anxiety', 2);
  await type(phone, 'Note', note);
  await saveCard(phone);
  return listed(phone, 'Wed 15 May');
}

test('Acceptance 4: an entry saved in airplane mode is pending, and syncs when the network returns', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await start(page, person);
  await page.context().setOffline(true);
  const row = await writeToday(page, 'Written above the clouds');
  await expect(row).toContainText('Pending');
  await inspect(page, 'diary-pending');
  await page.context().setOffline(false);
  await page.clock.fastForward(29_000);
  await expect(row).toContainText('Synced');
  expect(await person.stored('diary')).toMatchObject([{ note: 'Written above the clouds' }]);
});

test('Scenario 11: behind a Wi-Fi login page nothing is synced, and it syncs afterwards with no event', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await start(page, person);
  let intercepted = 0;
  await page.route('**/api/**', async (route) => {
    await route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Café Wi-Fi</h1>' });
    intercepted++;
  });
  const row = await writeToday(page, 'Written in the café');
  await page.clock.runFor(30_000);
  await expect.poll(() => intercepted).toBeGreaterThan(1);
  await expect(row).toContainText('Pending');
  expect(await person.stored('diary')).toEqual([]);

  await page.unrouteAll({ behavior: 'wait' });
  await page.clock.fastForward(29_000);
  await expect(row).toContainText('Synced');
  expect(await person.stored('diary')).toHaveLength(1);
});

test('an entry that the server refuses says so, stays on the phone, and can be sent again', async ({
  page,
  newPerson,
}) => {
  await start(page, await newPerson());
  await page.route('**/api/diary/*', (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid', message: 'Update the app.' } }),
  );
  const row = await writeToday(page, 'Not welcome at first');
  await expect(row).toContainText('Sync refused');
  await row.click();
  await see(page, "we couldn't sync it. Update the app.");
  await inspect(page, 'editor-refused');
  await page.unrouteAll();
  await tap(page, 'Try syncing again');
  await tap(page, 'Go back');
  await expect(row).toContainText('Synced');
});

test('Scenario 7: two offline phones write one date, both show the later, and the other can be restored', async ({
  page,
  newPhone,
  newPerson,
}) => {
  const person = await newPerson();
  const other = await newPhone();
  const phones = [page, other];
  for (const phone of phones) {
    await start(phone, person);
    await phone.context().setOffline(true);
  }
  await writeToday(page, 'The earlier of the two');
  await other.clock.fastForward('01:00');
  await writeToday(other, 'The later of the two');
  await other.context().setOffline(false);
  await expect(listed(other, 'Wed 15 May')).toContainText('Synced');
  await page.context().setOffline(false);
  await expect(listed(page, 'Wed 15 May')).toContainText('Conflict');
  await inspect(page, 'diary-conflict');
  await other.reload();

  for (const phone of phones) {
    const row = listed(phone, 'Wed 15 May');
    await expect(row).toContainText(/Conflict.*The later of the two/);
    await row.click();
    await tap(phone, 'See both versions');
    await expect(phone.getByRole('heading', { name: 'Replaced version' })).toBeVisible();
    await see(phone, 'The earlier of the two');
  }
  await tap(other, 'Go back');
  await tap(other, 'Go back');
  await expect(listed(other, 'Wed 15 May')).toContainText('Synced');

  await inspect(page, 'history');
  await tap(page, 'Restore this version');
  await expect.poll(() => person.stored('diary')).toMatchObject([{ note: 'The earlier of the two' }]);
  await see(page, 'The later of the two');
  await tap(page, 'Go back');
  await tap(page, 'Go back');
  await expect(listed(page, 'Wed 15 May')).toContainText('The earlier of the two');
});

test("a deleted entry's Replaced version is found from the Diary tab, and is restored even at the limit", async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  for (let days = 2; days < 32; days++) await hasEntry(person, before(days));
  await person.has('diary', before(1), null, { updatedAt: '2024-05-14T22:00:00.000Z' });
  await person.has('diary', before(1), entryFor(before(1), 'Written on the other phone'));
  await start(page, person);
  await openTab(page, 'Diary');
  await tap(page, /^Replaced versions/);
  await inspect(page, 'replaced-days');
  await tap(page, /^14 May 2024 Its entry was deleted/);
  await inspect(page, 'history-deleted');
  await tap(page, 'Restore this version');
  await see(page, 'Same as the current version');
  await tap(page, 'Go back');
  await expect(listed(page, 'Tue 14 May')).toContainText(/Synced.*Written on the other phone/);
});
