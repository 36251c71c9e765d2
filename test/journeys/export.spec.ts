import Papa from 'papaparse';

import { answer, before, hasEntry, saveCard, start, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { button, openTab, rate, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';
import { signIn } from './support/person';
import { cellsOf, countPages, share } from './support/printing';

const rowsOf = ({ content }) => Papa.parse(content, { header: true }).data;

async function openExport(phone) {
  await tap(phone, 'Settings');
  await tap(phone, /^Export/);
}

async function expectNothingToShare(phone) {
  for (const name of ['Share CSV', 'Share PDF']) await expect(button(phone, name)).toBeDisabled();
}

test('Acceptance 10: the last 30 days are shared as a CSV whose rows match the entries, with words only if ticked', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson({ premium: true });
  const note = '=Tired, "wired"\nتعبت 🙂';
  await hasEntry(person, before(30), 'A day too early');
  await hasEntry(person, before(29), note, { emotions: { sadness: 0 } });
  await hasEntry(person, before(3), '', { emotions: {}, urges: { selfHarm: { level: 4, acted: true } } });
  await hasEntry(person, today, 'Cooked a proper dinner');
  for (const [date, text] of [
    [before(3), 'A cancelled evening'],
    [before(40), 'An older quarrel'],
  ]) {
    const id = crypto.randomUUID();
    await person.has('chain-analyses', id, {
      id,
      date,
      completedAt: `${today}T10:00:00Z`,
      answers: [{ prompt: 'What set it off', text }],
    });
  }
  await start(page, person);
  await openExport(page);
  await see(page, '3 entries in 30 days');
  await inspect(page, 'export');

  const csv = await share(page, 'Share CSV');
  expect(csv.name).toBe('Middlewater-2024-04-16-to-2024-05-15.csv');
  expect(csv.content[0]).toBe('\ufeff');
  expect(rowsOf(csv)).toMatchObject([
    { Date: '2024-04-16', Sadness: '0', 'Self-harm': '1', 'Self-harm: acted on': 'No' },
    { Date: '2024-05-12', Sadness: '', 'Self-harm': '4', 'Self-harm: acted on': 'Yes' },
    { Date: '2024-05-15', Sadness: '2', Joy: '3', 'Skills used': 'STOP' },
  ]);
  const wordsIn = async (file) =>
    (await share(page, `Share ${file}`)).content.match(/too early|wired|dinner|cancelled|quarrel/g)?.sort() ??
    [];
  expect([await wordsIn('CSV'), await wordsIn('PDF')]).toEqual([[], []]);

  await tap(page, /Include notes/, 'checkbox');
  expect(rowsOf(await share(page, 'Share CSV')).map(({ Note }) => Note)).toEqual([
    `'${note}`,
    '',
    'Cooked a proper dinner',
  ]);
  expect(await wordsIn('PDF')).toEqual(['dinner', 'wired']);
  await tap(page, /Include notes/, 'checkbox');
  await tap(page, /Include chain analyses/, 'checkbox');
  expect([await wordsIn('CSV'), await wordsIn('PDF')]).toEqual([[], ['cancelled']]);
});

test('a link to Export takes a free user to the Paywall', async ({ page, newPerson }) => {
  await start(page, await newPerson());
  await page.goto('/export');
  await see(page, 'Export comes with Premium.');
  await expect(button(page, 'Share CSV')).toHaveCount(0);
});

test("a range is any past days up to 365, and a file that can't be made says so", async ({
  page,
  newPerson,
}) => {
  const person = await newPerson({ premium: true });
  for (const day of ['2022-03-01', '2023-02-28', '2023-03-01', before(364)]) await hasEntry(person, day);
  await start(page, person);
  await openExport(page);
  await see(page, 'No entries in these days');
  await expectNothingToShare(page);
  await inspect(page, 'export-empty');
  await tap(page, '1 year', 'radio');
  await see(page, '1 entry in 365 days');

  await tap(page, 'Last day: 15 May 2024');
  await expect(button(page, '16 May 2024')).toBeDisabled();
  await inspect(page, 'export-calendar');
  await tap(page, 'Close');
  await tap(page, 'First day: 17 May 2023');
  await tap(page, /choose another month/);
  await tap(page, 'Previous year');
  await tap(page, 'March 2022');
  await tap(page, '1 March 2022');
  await see(page, 'An export holds 365 days at most, so the last day is now 28 February 2023.');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);

  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      window.shownMeanwhile = document.body.innerText;
      throw new Error('No space left on device');
    };
  });
  await tap(page, 'Share CSV');
  await see(page, 'Sharing failed');
  expect(await page.evaluate(() => window.shownMeanwhile)).toContain('Making your CSV…');
  await inspect(page, 'export-failed');
  expect(rowsOf(await share(page, 'Share CSV')).map((row) => row.Date)).toEqual(['2022-03-01', '2023-02-28']);
});

test('a new phone exports nothing until it has the whole history', async ({ page, server, newPerson }) => {
  const person = await newPerson({ premium: true });
  // The download stops after its first page.
  await page.route(/\/sync\?since=/, (route) => route.abort());
  await page.route('**/sync', async (route) => {
    const firstPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...firstPage, more: true } });
  });
  await page.clock.install({ time: `${today}T20:00:00Z` });
  await signIn(page, server, person.email);
  await tap(page, "Fill in today's card");
  await rate(page, 'Joy', 2);
  await saveCard(page);
  await hasEntry(person, before(2));
  await openExport(page);
  await see(page, 'Part of your history has not reached this phone');
  await expectNothingToShare(page);
  await expect(shown(page, /in 30 days|No entries/)).toHaveCount(0);
  await inspect(page, 'export-waiting');

  await page.unrouteAll();
  await page.clock.fastForward(15_000);
  await see(page, '2 entries in 30 days');
});

test('just after launch, nothing is exported until the older months have been read', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson({ premium: true });
  for (const days of [200, 1]) await hasEntry(person, before(days));
  await start(page, person);
  await openExport(page);
  await see(page, '1 entry in 30 days');
  // Older months are read on a timer.
  await page.clock.pauseAt(`${today}T20:05:00Z`);
  await page.reload();
  await see(page, 'Opening your history…');
  await expectNothingToShare(page);
  await page.clock.resume();
  await tap(page, '1 year', 'radio');
  expect(rowsOf(await share(page, 'Share CSV'))).toHaveLength(2);
});

test('Scenario 1: an entry saved offline late in Los Angeles is exported on its day in Tokyo, still unsynced', async ({
  newPhone,
  newPerson,
}) => {
  const person = await newPerson({ premium: true });
  const west = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await start(west, person, '2024-05-03T23:30:00-07:00');
  await west.context().setOffline(true);
  await tap(west, "Fill in today's card");
  await rate(west, 'Anxiety', 2);
  await saveCard(west);

  // Chromium can let a request past `setOffline` as a page goes away.
  await west.evaluate(() => void (window.fetch = () => Promise.reject(new TypeError('Offline'))));
  const storageState = await west.context().storageState({ indexedDB: true });
  await west.close();
  const east = await newPhone({ timezoneId: 'Asia/Tokyo', storageState });
  // A browser has to fetch the app itself, so only the API is cut off.
  await east.route('**/api/**', (route) => route.abort());
  await east.clock.install({ time: '2024-05-05T12:00:00+09:00' });
  await east.goto('/export');
  await see(east, 'Export works offline');
  await inspect(east, 'export-offline');
  expect(rowsOf(await share(east, 'Share CSV'))).toMatchObject([{ Date: '2024-05-03', Anxiety: '2' }]);
  const printer = await newPhone();
  await printer.setContent((await share(east, 'Share PDF')).content);
  const week = printer.getByRole('article').filter({ hasText: '29 Apr – 5 May 2024' });
  await expect(cellsOf(week, 'Anxiety')).toHaveText(['–', '–', '–', '–', '2', '–', '–', '2.0']);
  expect(await person.stored('diary')).toEqual([]);
});

test('add “binge urge” and “hours slept”, fill a week, and find both in the grid, the trend, the CSV and the PDF', async ({
  page,
  newPhone,
  newPerson,
}) => {
  test.slow();
  const weekdays = ['Thursday', 'Friday', 'Saturday', 'Sunday', 'Monday', 'Tuesday', 'Wednesday'];
  const urges = ['1', '0', '4', '2', '3', '2', '2'];
  const hours = ['7', '8', '4.5', '6', '6.5', '7', '6.5'];
  await start(page, await newPerson({ premium: true }));
  await openTab(page, 'Diary');
  await tap(page, 'My diary card');
  for (const [name, ...kinds] of [
    ['Binge urge', 'An urge'],
    ['Hours slept', 'Something else', 'A number'],
  ]) {
    await tap(page, 'Add your own');
    await type(page, 'Name', name);
    for (const kind of kinds) await tap(page, kind, 'radio');
    await tap(page, 'Add to my card');
  }
  await tap(page, 'Go back');
  for (const [index, urge] of urges.entries()) {
    await tap(page, new RegExp(`^${9 + index} May 2024`));
    await rate(page, 'Binge urge', Number(urge));
    await type(page, 'Hours slept', hours[index]);
    if (urge === '4') await answer(page, 'Acted on: Binge urge', 'Yes');
    await saveCard(page);
    if (urge === '4') await tap(page, "I'm okay for now");
  }

  await tap(page, 'My week');
  await tap(page, /^Therapy day/);
  await tap(page, 'Thursday', 'radio');
  for (const [label, values] of [
    ['Binge urge', urges.with(2, '4 acted on')],
    ['Hours slept', hours],
  ]) {
    const name = `${label}: ${weekdays.map((day, index) => `${day} ${values[index]}`).join(', ')}`;
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await tap(page, 'Go back');

  await openTab(page, 'Progress');
  await tap(page, 'Trends', 'radio');
  await tap(page, 'Binge urge', 'radio');
  await see(page, 'Average 2.0 of 5 over 7 days, acted on 1 day');
  await tap(page, 'Hours slept', 'radio');
  await see(page, 'Average 6.5 over 7 days');

  await openExport(page);
  await tap(page, '7 days', 'radio');
  await see(page, '7 entries in 7 days');
  const rows = rowsOf(await share(page, 'Share CSV'));
  expect(rows.map((row) => row['Binge urge'])).toEqual(urges);
  expect(rows.map((row) => row['Hours slept'])).toEqual(hours);
  expect(rows.filter((row) => row['Binge urge: acted on'] === 'Yes')).toMatchObject([{ Date: '2024-05-11' }]);

  const printer = await newPhone();
  expect(await countPages(printer, (await share(page, 'Share PDF')).content, 'A4', 'own-fields')).toBe(2);
  const week = printer.getByRole('article').last();
  await expect(week.getByLabel('Acted on')).toContainText('Binge urge, 1 day: Sat');
  await expect(cellsOf(week, 'Binge urge')).toHaveText([...urges.with(2, '4 acted'), '4']);
  await expect(cellsOf(week, 'Hours slept')).toHaveText([...hours, '6.5']);
});
