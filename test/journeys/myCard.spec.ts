import { answer, before, hasEntry, saveCard, start } from './support/diary';
import { expect, test } from './support/fixtures';
import { openTab, rate, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';

const expectGridRow = (page, name) => expect(page.getByRole('img', { name, exact: true })).toBeVisible();

test("own fields are filled in, stand in the week's grid, and keep their history when renamed or retired", async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  for (const days of [2, 3, 5, 6]) await hasEntry(person, before(days));
  await start(page, person);
  await openTab(page, 'Diary');
  await tap(page, 'My diary card');
  await tap(page, 'Add Medication taken');
  await tap(page, 'Add your own');
  await type(page, 'Name', ' sadness');
  await tap(page, 'Add to my card');
  await see(page, 'already has one with that name');
  await type(page, 'Name', 'Binge urge');
  await tap(page, 'An urge', 'radio');
  await tap(page, 'Add to my card');
  await tap(page, 'Add your own');
  await type(page, 'Name', 'Hours slept');
  await tap(page, 'Something else', 'radio');
  await tap(page, 'A number', 'radio');
  await inspect(page, 'field-new');
  await tap(page, 'Add to my card');
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect(page, 'my-card');
  await tap(page, 'Go back');

  await tap(page, '14 May 2024');
  await type(page, 'Hours slept', '6 or 7');
  await answer(page, 'Medication taken', 'Yes');
  await tap(page, 'No urges today', 'checkbox');
  await tap(page, 'Save');
  await see(page, 'Hours slept: Enter one number');
  await inspect(page, 'editor-own-fields');
  await type(page, 'Hours slept', '6,5');
  await saveCard(page);
  await tap(page, "Add today's entry");
  await type(page, 'Hours slept', '7:45');
  await rate(page, 'Binge urge', 4);
  await answer(page, 'Acted on: Binge urge', 'Yes');
  await tap(page, 'No other urges', 'checkbox');
  await tap(page, 'Save');
  await tap(page, "I'm okay for now");

  await tap(page, 'My week');
  await see(page, '13 May – 19 May');
  await tap(page, /^Therapy day/);
  await inspect(page, 'therapy-day');
  await tap(page, 'Thursday', 'radio');
  await see(page, '9 May – 15 May');
  await expectGridRow(page, 'Binge urge: Tuesday 0, Wednesday 4 acted on');
  await expectGridRow(page, 'Hours slept: Tuesday 6.5, Wednesday 7.75');
  await expectGridRow(page, 'Medication taken: Tuesday Yes');
  await inspect(page, 'week');
  await tap(page, 'Previous week');
  await see(page, 'No cards in this week');
  await inspect(page, 'week-empty');
  await tap(page, 'Go back');

  await tap(page, 'My diary card');
  await tap(page, /^Binge urge/);
  await type(page, 'Name', 'Bingeing');
  await inspect(page, 'field-rename');
  await tap(page, 'Save name');
  await tap(page, /^Hours slept/);
  await tap(page, 'Retire from my card');
  await tap(page, 'Go back');
  await tap(page, 'My week');
  await expectGridRow(page, 'Bingeing: Tuesday 0, Wednesday 4 acted on');
  await expectGridRow(page, 'Hours slept: Tuesday 6.5, Wednesday 7.75');
  await tap(page, 'Go back');
  await tap(page, '11 May 2024');
  await expect(page.getByRole('slider', { name: 'Bingeing' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Hours slept' })).toBeHidden();
  await tap(page, 'Go back');
  await tap(page, 'My diary card');
  await tap(page, 'Bring back Hours slept');
  await see(page, 'Added to your card: Hours slept');
  await expect
    .poll(async () => (await person.stored('diary-fields')).map(({ retired }) => retired))
    .toEqual([false, false, false]);
});

test('a chain analysis is offered the next day, and never on the day or in the hours after a check-in', async ({
  page,
  newPerson,
}) => {
  await start(page, await newPerson());
  await openTab(page, 'Diary');
  for (const day of ['14 May 2024', '15 May 2024, today']) {
    await tap(page, day);
    await answer(page, 'Acted on: Substance use', 'Yes');
    await tap(page, 'Save');
    await tap(page, "I'm okay for now");
  }
  await tap(page, 'My week');
  await expectGridRow(page, 'Substance use: Tuesday acted on, Wednesday acted on');
  await expect(shown(page, /^Look back at/)).toHaveCount(0);
  await page.clock.fastForward('14:00:00');
  await expect(shown(page, /^Look back at/)).toHaveCount(2);

  await tap(page, 'Go back');
  await tap(page, '15 May 2024, filled in');
  await inspect(page, 'editor-chain-offer');
  await tap(page, /^Look back at Wed 15 May/);
  await expect(page).toHaveURL(/\/chain\/2024-05-15$/);
});
