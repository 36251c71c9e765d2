// The main journeys, with no pointer.
import { quizQuestions } from '@/content/quiz';
import { planWords } from '@/content/safetyPlan';
import { findSkill } from '@/content/skills';
import { newEmail } from '@/test/server/client';

import { watchDialer } from './support/dialer';
import { hasEntry } from './support/diary';
import { test as base, expect } from './support/fixtures';
import { daysAgo, see } from './support/gestures';
import { keysOf } from './support/keyboard';
import { serveTinyAudio } from './support/sound';

const home = 'Hello, Robin';

const test = base.extend({
  keys: ({ page }, provide) => provide(keysOf(page)),
  /** On Home. */
  async person({ page, server, newPerson }, provide) {
    const person = await newPerson();
    await hasEntry(person, daysAgo(2), 'Cooked a proper dinner');
    await signInByKeys(page, server, person.email);
    await keysOf(page).expectFocus(home);
    await expect(page.getByRole('progressbar', { name: 'History downloaded' })).toBeHidden();
    await provide(person);
  },
});

async function signInByKeys(phone, server, email) {
  const keys = keysOf(phone);
  await phone.goto('/');
  await keys.expectFocus('Middlewater');
  await keys.enter('Sign in with email');
  await keys.expectFocus('Email address', 'textbox');
  await phone.keyboard.insertText(email);
  await phone.keyboard.press('Enter');
  await keys.expectFocus('Six-digit code', 'textbox');
  // In one go: react-native-web puts the caret back if a key comes before a new field's effects have run.
  await phone.keyboard.insertText(server.codeFor(email));
}

test('signing in and onboarding', async ({ page, server, keys }) => {
  await signInByKeys(page, server, newEmail());
  await keys.expectFocus(/./);
  await keys.enter('Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter a name or a nickname.');
  await keys.write('Your name', 'Sam');
  await keys.enter('Continue', 'A gentle reminder?');
  await keys.tick(/^Daily reminder/, 'switch');
  await keys.enter('Continue', /./);
  await keys.enter('Finish', 'Hello, Sam');
});

test('a diary card, its check-in and a call', async ({ page, person, keys }) => {
  const dialled = await watchDialer(page);
  await keys.enter("Fill in today's card", "Today's card");
  await keys.rate('Sadness', 4);
  await keys.rate('Self-harm', 3);
  await keys.enter('Choose skills', 'Skills used');
  await keys.write('Search skills', 'STOP', 'searchbox');
  await keys.tick(/^STOP/, 'checkbox');
  await keys.enter('Done, 1 ticked');
  await keys.expectFocus('Choose skills', 'button');
  await keys.write('Note', 'A long evening');
  await keys.enter('Save', /Are you safe right now/);
  await keys.enter('Call 988');
  await expect.poll(dialled).toEqual(['tel:988']);
  await expect
    .poll(() => person.stored('diary'))
    .toContainEqual(
      expect.objectContaining({ emotions: { sadness: 4 }, skillIds: ['stop'], note: 'A long evening' }),
    );
});

test('a practice', async ({ page, person, keys }) => {
  await keys.openTab('Skills');
  await keys.enter(/^Distress Tolerance,/, 'Distress Tolerance');
  await keys.enter(/^STOP/, 'STOP');
  await keys.enter('Start practice', /./);
  for (const [index, { title }] of findSkill('stop').steps.entries()) {
    await keys.enter(index === 0 ? 'Begin' : 'Next', title);
  }
  await keys.enter('Next', 'How was that?');
  await keys.enter('Save practice');
  await expect(page.getByRole('alert')).toContainText('To save, choose how much it helped. 0 is fine.');
  await keys.rate('How much did it help?', 4);
  await keys.enter('Save practice');
  await expect(page.getByRole('status')).toContainText('Practice saved.');
  await keys.expectFocus('STOP');
  await expect.poll(() => person.stored('practices')).toMatchObject([{ skillId: 'stop', helpfulness: 4 }]);
});

test('the quiz', async ({ page, person, keys }) => {
  await keys.enter(/^Today's quiz/);
  for (let number = 1; number <= 5; number++) {
    await keys.expectFocus(`Question ${number} of 5`);
    const words = await page.getByRole('main').innerText();
    const { options, correctIndex } = quizQuestions.find(({ scenario }) => words.includes(scenario));
    await keys.enter(options[correctIndex], "That's it");
    await keys.enter(number < 5 ? 'Next question' : 'See your score');
  }
  await keys.expectFocus('Your score: 5 of 5');
  await expect.poll(() => person.stored('quiz-attempts')).toMatchObject([{ score: 5 }]);
});

test('a meditation, whose sheet keeps the focus and then gives it back', async ({
  page,
  person: _,
  keys,
}) => {
  await serveTinyAudio(page);
  await keys.openTab('Meditate');
  await keys.enter(/^Daily mindfulness reset/, 'Daily mindfulness reset');
  await keys.tabTo('Length', 'slider');
  await page.keyboard.press('Home');
  await expect(page.getByRole('timer')).toHaveText(/^0?5:00/);
  await keys.enter('Play');
  await expect(page.getByRole('timer')).toHaveText(/^0?4:/);
  await keys.expectFocus('Daily mindfulness reset');
  await keys.enter('Pause');
  await see(page, 'Paused');

  await keys.enter('Sound', 'Sound');
  await keys.tick('Captions', 'switch');
  await keys.tabTo('Close');
  await keys.tabTo('Captions', 'switch', 'Shift+Tab');
  await page.keyboard.press('Escape');
  await keys.expectFocus('Sound', 'button');
  await keys.enter('End', 'Daily mindfulness reset');
  await see(page, 'You listened for');
});

test('the trial and an export', async ({ page, person: _, keys }) => {
  await keys.enter('Settings', 'Settings');
  await keys.enter(/^Export/, 'Middlewater Premium');
  await keys.tick(/^Monthly/, 'radio');
  await keys.tabTo('Terms of use', 'link');
  const [terms] = await Promise.all([page.context().waitForEvent('page'), page.keyboard.press('Enter')]);
  await terms.close();
  await keys.enter('Start 7-day free trial', 'Everything is open');
  await keys.enter('Continue', 'Settings');
  await keys.enter(/^Export/, 'Export');
  await keys.tick(/Include notes/, 'checkbox');
  const [file] = await Promise.all([page.waitForEvent('download'), keys.enter('Share CSV')]);
  expect((await (await file.createReadStream()).toArray()).join('')).toContain('Cooked a proper dinner');
});

test('the safety plan', async ({ page, person, keys }) => {
  const [first, ...others] = Object.values(planWords).map(({ question }) => question);
  await keys.enter("I'm struggling", /./);
  await keys.enter(/^My safety plan/, 'My safety plan');
  await keys.enter('Start my plan', first);
  await keys.tick("I can't sleep", 'checkbox');
  for (const question of others) {
    await keys.enter(/^(Next|Skip for now)$/, question);
    if (question === planWords.people.question) await keys.write('Name', 'Sam');
  }
  await keys.enter('Done', 'My safety plan');
  await see(page, 'Start at the top');
  await expect
    .poll(() => person.stored('safety-plan'))
    .toMatchObject([{ warningSigns: ["I can't sleep"], people: [{ name: 'Sam' }] }]);
});

test('deleting the account', async ({ page, person, keys }) => {
  await keys.enter('Settings', 'Settings');
  await keys.enter('Delete account', 'Delete account');
  await keys.enter('Continue');
  await keys.expectFocus('Type DELETE to confirm', 'textbox');
  await page.keyboard.insertText('DELETE');
  await keys.enter('Delete my account');
  await expect(page.getByRole('status')).toContainText('Your account has been deleted');
  await keys.expectFocus('Middlewater');
  expect((await person.call('GET', '/account')).status).toBe(401);
});

test('Tab passes over hidden tabs and the screens underneath', async ({ person: _, keys }) => {
  for (const tab of ['Skills', 'Diary', 'Meditate', 'Progress']) await keys.openTab(tab);
  await keys.openTab('Home', home);
  await keys.enter('Settings', 'Settings');
  await keys.enter('Go back', home);
});
