import { eachDay, lastDays } from '@middlewater/core/days';

import { skills } from '@/content/skills';
import { diaryExport } from '@/services/export/diaryExport';
import { pdfDocument } from '@/services/export/pdfDocument';
import { entryFor, fieldFor } from '@/test/phone/records';

import { before, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { cellsOf, countPages } from './support/printing';

const thursday = 4;

const pdfOf = (range, diary) =>
  pdfDocument(
    diaryExport(
      {
        fields: [],
        chainAnalyses: [],
        profile: { displayName: 'Robin', therapyWeekday: thursday },
        ...diary,
      },
      { range, withNotes: true, withChainAnalyses: true },
      today,
    ),
  ).content;

test("the PDF's figures agree with a worked example, and empty weeks take one line", async ({ page }) => {
  // Sadness is 4, 0 and 1, and once not rated: 5 / 3 = 1.7. Counting the gap as 0 would give 1.3.
  // Self-harm is 1, 4 and 0, and once acted on with no rating: peak 4, average 1.7, two acts.
  const card = (date, emotions, selfHarm, more) =>
    entryFor(date, '', { emotions, urges: { selfHarm }, ...more });
  const entries = [
    card('2024-04-16', { sadness: 4 }, { level: 1, acted: false }, { skillIds: ['give'] }),
    card('2024-05-09', { sadness: 0 }, { level: 4, acted: true }, { own: { pills: { value: 0 } } }),
    card('2024-05-10', {}, { acted: true }, { own: { pills: { value: 1 } } }),
    card('2024-05-13', { sadness: 1 }, { level: 0, acted: false }, { skillIds: [] }),
  ];
  const fields = [fieldFor('pills', 'Medication taken', { measure: 'yesNo' })];
  const content = pdfOf({ from: '2024-04-15', to: '2024-05-14' }, { entries, fields });
  expect(await countPages(page, content, 'A4', 'example')).toBe(3);

  const [summary, first, last] = await page.getByRole('article').all();
  await expect(summary).toContainText('Robin 15 Apr – 14 May 2024 4 of 30 days filled in');
  await expect(summary).toContainText('self-reported');
  await expect(summary.getByLabel('Acted on')).toContainText('Self-harm, 2 days: 9 May, 10 May');
  await expect(summary.getByLabel('Peak urges')).toContainText(
    '4 Self-harm 9 May – Suicidal thoughts not rated',
  );
  await expect(cellsOf(summary, 'Sadness')).toHaveText(['1.7', '3 days', '4.0–––0.5']);
  await expect(cellsOf(summary, 'Self-harm')).toHaveText(['1.7', '3 days', '1–––4']);
  await expect(cellsOf(summary, 'Joy')).toHaveText(['–', 'not rated', '–––––']);
  await expect(cellsOf(summary, 'Medication taken').first()).toHaveText('1 of 2');
  await expect(summary.getByLabel('Most used skills').getByRole('listitem')).toHaveText([
    'STOP 2 days',
    'GIVE 1 day',
  ]);

  await expect(first).toContainText('15 Apr – 17 Apr 2024 Robin 1 of 3 days filled in');
  await expect(first.getByLabel('Acted on')).toContainText('No acts recorded');
  await expect(page.getByText('no entries')).toHaveText('18 Apr – 8 May 2024: no entries');
  await expect(last.locator('thead th')).toHaveText([
    'Thu 9',
    'Fri 10',
    'Sat 11 no entry',
    'Sun 12 no entry',
    'Mon 13',
    'Tue 14 no entry',
    'Wed 15 not in range',
  ]);
  await expect(cellsOf(last, 'Self-harm')).toHaveText(['4 acted', 'acted', '–', '–', '0', '–', '', '4']);
  await expect(cellsOf(last, 'Sadness')).toHaveText(['0', '–', '–', '–', '1', '–', '', '0.5']);
  await expect(cellsOf(last, 'STOP')).toHaveText(['●', '●', '', '', '', '', '', '2']);
});

test('a card with twelve own fields takes one page for the summary and one a week, on A4 and Letter', async ({
  page,
}) => {
  const range = lastDays(28, today);
  const fields = Array.from({ length: 12 }, (_, index) =>
    fieldFor(`own-${index}`, `Something of mine ${index}`, {
      group: ['urge', 'emotion', 'other'][index % 3],
    }),
  );
  const own = Object.fromEntries(fields.map(({ id, group }) => [id, { value: 4, acted: group === 'urge' }]));
  const skillIds = skills.slice(0, 9).map(({ id }) => id);
  const entries = eachDay(range).map((day) => entryFor(day, '', { own, skillIds }));
  for (const paper of ['A4', 'Letter']) {
    expect(await countPages(page, pdfOf(range, { entries, fields }), paper, 'fullest'), paper).toBe(5);
  }
});

test('Scenario 22: markup and 2,000 characters with no space print as text, wrapped, with no row cut by a page', async ({
  page,
}) => {
  const markup = '</td><script>';
  const long = markup.padEnd(2000, 'x');
  const arabic = 'كان يومًا صعبًا.';
  const content = pdfOf(lastDays(7, today), {
    entries: [
      ...[6, 5, 4, 3, 2, 1].map((days) => entryFor(before(days), long)),
      entryFor(today, arabic, { own: { mine: { acted: true } } }),
    ],
    fields: [fieldFor('mine', markup, { group: 'urge', unit: markup })],
    chainAnalyses: [{ date: today, answers: [{ prompt: markup, text: markup }] }],
    profile: { displayName: markup, therapyWeekday: thursday },
  });
  expect(await countPages(page, content, 'Letter', 'long-notes')).toBeGreaterThan(3);
  expect(content).not.toMatch(/<script|<link|url\(|https?:/);
  await expect(page.getByRole('cell', { name: long })).toHaveCount(6);

  // A PDF can't be asked where its rows fell. Columns the size of a sheet break by the same rules, and can.
  for (const [width, height] of [
    [523, 770],
    [540, 720],
  ]) {
    await page.addStyleTag({
      content: `body { width: ${width}pt; height: ${height}pt; columns: 1; column-fill: auto; }`,
    });
    const pieces = (selector) =>
      page.locator(selector).evaluateAll((all) => Math.max(...all.map((one) => one.getClientRects().length)));
    expect(await pieces('table')).toBeGreaterThan(2);
    expect(await pieces('tbody tr')).toBe(1);
    const overflowing = await page
      .locator('td, th')
      .evaluateAll((all) =>
        all.filter((cell) => cell.scrollWidth > cell.clientWidth + 1).map((cell) => cell.outerHTML),
      );
    expect(overflowing).toEqual([]);
  }

  const roomOnTheRight = await page.getByRole('cell', { name: arabic }).evaluate((cell) => {
    const words = document.createRange();
    words.selectNodeContents(cell);
    return cell.getBoundingClientRect().right - words.getBoundingClientRect().right;
  });
  expect(roomOnTheRight).toBeLessThan(1);
});
