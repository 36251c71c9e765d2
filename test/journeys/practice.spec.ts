import { expect, test } from './support/fixtures';
import { daysAgo, openTab, rate, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';
import { openSkill, skipTo, title } from './support/practising';

const answer = 'Your answer (optional)';
const helped = 'How much did it help?';

test('Acceptance 3: a practice rated 4 is saved, mastery is learning and the streak is 1', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await person.signInOn(page);
  await openSkill(page, 'Distress Tolerance', 'STOP');
  await see(page, 'Mastery: New');
  await tap(page, 'Start practice');
  await rate(page, /^Intensity/, 4);
  await tap(page, 'Begin');
  await skipTo(page, 'Take a step back');
  await inspect(page, 'step-read');
  await skipTo(page, 'Observe inside');
  await tap(page, 'Shame', 'checkbox');
  await tap(page, 'Anger', 'checkbox');
  await inspect(page, 'step-choose');
  await skipTo(page, 'How was that?');
  await tap(page, 'Save practice');
  await see(page, 'To save, choose how much it helped. 0 is fine.');
  await inspect(page, 'practice-rating');
  await rate(page, helped, 4);
  await rate(page, /^Intensity/, 2);
  await type(page, 'Note (optional)', 'a'.repeat(501));
  await tap(page, 'Save practice');
  await see(page, 'Keep this to 500 characters or fewer.');
  await type(page, 'Note (optional)', 'I did not send the message');
  await tap(page, 'Save practice');

  await see(page, 'Practice saved.');
  await see(page, 'Mastery: Learning');
  await see(page, 'I did not send the message');
  await inspect(page, 'skill');
  await expect
    .poll(() => person.stored('practices'))
    .toMatchObject([
      {
        skillId: 'stop',
        helpfulness: 4,
        intensityBefore: 4,
        intensityAfter: 2,
        note: 'I did not send the message',
        answers: [{ prompt: 'Observe inside', text: 'Anger\nShame' }],
      },
    ]);
  await tap(page, 'Go back');
  await see(page, '1 of 26 tried');
  await tap(page, 'Go back');
  await expect(page.getByRole('group', { name: 'Day streak: 1' })).toBeVisible();
  await openTab(page, 'Home');
  await see(page, 'Streak: 1 day');
});

test('answers survive Back, Crisis and a kill, and come together as a script', async ({
  page,
  newPerson,
}) => {
  await (await newPerson()).signInOn(page);
  await openSkill(page, 'Interpersonal Effectiveness', 'DEAR MAN');
  await tap(page, 'Start practice');
  await see(page, "This skill isn't for use with someone who may hurt you");
  await inspect(page, 'practice-opening');
  await tap(page, 'Begin');
  await type(page, answer, 'b'.repeat(1001));
  await see(page, 'Keep this to 1000 characters or fewer.');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await type(page, answer, 'I have cooked every night this week.');
  await tap(page, 'Next');
  await tap(page, 'Back');
  await expect(page.getByRole('textbox')).toHaveValue('I have cooked every night this week.');
  await skipTo(page, 'Assert');
  await type(page, answer, 'Would you cook on Friday?');
  await tap(page, "I'm struggling");
  await tap(page, "I'm okay for now");
  await inspect(page, 'step-write');

  await page.goto('/skills');
  await see(page, 'Step 3 of 7');
  await inspect(page, 'skills-unfinished');
  await tap(page, /^Continue DEAR MAN/);
  await expect(page.getByRole('textbox')).toHaveValue('Would you cook on Friday?');
  await skipTo(page, 'Stay Mindful');
  await tap(page, 'Take a breath, then carry on', 'radio');
  await skipTo(page, 'Your script');
  const script = page.getByRole('group', { name: 'Words to say' });
  const words = [
    'Describe',
    'I have cooked every night this week.',
    'Assert',
    'Would you cook on Friday?',
  ].join('');
  await expect(script).toHaveText(words);
  await inspect(page, 'practice-script');

  await page.context().setOffline(true);
  await tap(page, 'Next');
  await rate(page, helped, 0);
  await tap(page, 'Save practice');
  await see(page, 'Helped 0 of 5');
  await expect(script).toHaveText(words);

  await tap(page, 'Start practice');
  await tap(page, 'Begin');
  await expect(page.getByRole('textbox')).toHaveValue('');
  await tap(page, 'Go back');
  await tap(page, /^Delete unfinished practice/);
  await tap(page, 'Delete');
  await see(page, 'Start practice');
});

test('Scenario 14: with a full disk, a practice says so and keeps its words', async ({ page, newPerson }) => {
  const person = await newPerson();
  await person.signInOn(page);
  await page.goto('/practice/observe');
  await tap(page, 'Begin');
  await skipTo(page, 'How was that?');
  await rate(page, helped, 3);
  const makeRoom = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await type(page, 'Note (optional)', 'The kettle was very loud');
  await tap(page, 'Save practice');
  await expect(page.getByRole('alert')).toContainText(/space|full/);
  await expect(page.getByRole('textbox')).toHaveValue('The kettle was very loud');
  await makeRoom.evaluate((restore) => restore());
  await tap(page, 'Save practice');
  await expect.poll(() => person.stored('practices')).toMatchObject([{ note: 'The kettle was very loud' }]);
});

test('signed out, a Crisis skill starts at step 1, and its timers wait for a tap and go by the clock', async ({
  page,
}) => {
  const at = (seconds) => page.clock.setFixedTime(Date.parse('2026-05-03T12:00:00Z') + seconds * 1000);
  await at(0);
  await page.goto('/crisis/skill/stop');
  await see(page, '0:10');
  await at(100);
  await tap(page, 'Start');
  await at(104);
  await see(page, '0:06');
  await inspect(page, 'step-timed');
  await tap(page, "I'm struggling");
  await see(page, "I'm okay for now");
  await at(200);
  await tap(page, 'Go back');
  await see(page, 'Paused');
  await tap(page, 'Resume');
  await at(201);
  await see(page, '0:05');
  await at(300);
  await see(page, 'Done. Move on when you are ready.');

  await skipTo(page, 'Take a breath');
  await tap(page, 'Start');
  await see(page, 'Breathe in · 4');
  await at(315);
  await see(page, 'Breathe out · 5');
  await see(page, 'Breath 2 of 3');
  await inspect(page, 'step-breathing');
  await tap(page, 'Pause');
  await inspect(page, 'step-paused');
  await skipTo(page, 'That was the last step');
  await expect(page.getByRole('slider')).toHaveCount(0);
  await tap(page, 'Done');
  await see(page, "I'm okay for now");

  await page.goto('/crisis/skill/tip-temperature');
  await see(page, 'Cold water on your face slows your heart');
  await page.goto('/crisis/skill/tip-paced-breathing');
  await see(page, 'Turning your attention inward');
  await see(page, 'Step 1 of 5');
  await inspect(page, 'crisis-skill-cautions');
  const { origins } = await page.context().storageState({ indexedDB: true });
  const stored = origins
    .flatMap(({ indexedDB = [] }) => indexedDB)
    .flatMap(({ stores }) => stores)
    .flatMap(({ records }) => records);
  expect(stored).toEqual([]);
});

test('signed in, a rated Crisis skill is saved as a practice', async ({ page, newPerson }) => {
  const person = await newPerson();
  await person.signInOn(page);
  await tap(page, "I'm struggling");
  await tap(page, /Pros and Cons/);
  await see(page, 'Step 1 of 7');
  await skipTo(page, 'That was the last step');
  await rate(page, helped, 5);
  await inspect(page, 'crisis-skill-end');
  await tap(page, 'Done');
  await tap(page, "I'm okay for now");
  await see(page, 'Streak: 1 day');
  await expect
    .poll(() => person.stored('practices'))
    .toMatchObject([{ skillId: 'pros-and-cons', helpfulness: 5 }]);
});

test('a chain analysis is found on a second phone, and deleted there', async ({
  page,
  newPhone,
  newPerson,
}) => {
  const person = await newPerson();
  await person.signInOn(page);
  await openTab(page, 'Skills');
  await tap(page, /^Chain analysis/);
  await see(page, 'None so far');
  await inspect(page, 'chains-empty');
  await tap(page, 'Look back on a day');
  await inspect(page, 'chain-day');
  await tap(page, 'Yesterday');
  await expect(title(page, 'Before you begin')).toBeVisible();
  await inspect(page, 'chain-opening');
  await tap(page, 'Begin');
  await type(page, answer, 'I drank after the call');
  await tap(page, 'Next');
  await tap(page, 'I had slept badly', 'checkbox');
  await skipTo(page, 'Where a skill could fit');
  await type(page, answer, 'Paced breathing before I ring back');
  await skipTo(page, 'Your chain');
  await tap(page, 'Save');
  await see(page, 'Chain analysis saved.');
  await expect.poll(() => person.stored('chain-analyses')).toMatchObject([{ date: daysAgo(1) }]);

  const second = await newPhone();
  await person.signInOn(second);
  await second.goto('/chains');
  for (const words of ['I drank after the call', 'I had slept badly', 'Paced breathing before I ring back']) {
    await see(second, words);
  }
  await inspect(second, 'chains');
  await tap(second, /^Delete chain analysis/);
  await tap(second, 'Delete');
  await expect(shown(second, 'None so far')).toBeVisible();
  await expect.poll(() => person.stored('chain-analyses')).toEqual([]);
});
