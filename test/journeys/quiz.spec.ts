import { quizQuestions } from '@/content/quiz';
import { findSkill } from '@/content/skills';

import { expect, test } from './support/fixtures';
import { daysAgo, see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';

const heading = (phone, name) => phone.getByRole('heading', { name, exact: true });
const openQuiz = (phone) => tap(phone, /^Today's quiz/);
const moveOn = (phone) => tap(phone, /^(Next question|See your score)$/);

async function questionOn(phone, number) {
  await expect(heading(phone, `Question ${number} of 5`)).toBeFocused();
  const words = await phone.getByRole('main').innerText();
  return quizQuestions.find(({ scenario }) => words.includes(scenario));
}

async function answer(phone, number, rightly) {
  const question = await questionOn(phone, number);
  const name = question.options.at(question.correctIndex - (rightly ? 0 : 1));
  await phone.getByRole('button', { name, exact: true }).press('Enter');
  await expect(heading(phone, rightly ? "That's it" : 'Not quite')).toBeFocused();
  await see(phone, question.explanation);
  await see(phone, question.options[question.correctIndex]);
  await expect(phone.getByRole('button', { name: 'The skill behind' })).toContainText(
    findSkill(question.skillId).title,
  );
  return question.id;
}

/** Answers the last few questions, each rightly or wrongly. */
async function finish(phone, marks) {
  const ids = [];
  for (const [index, rightly] of marks.entries()) {
    ids.push(await answer(phone, 6 - marks.length + index, rightly));
    await moveOn(phone);
  }
  return ids;
}

test('Acceptance 7: five answers give a score and a point of history, and then there is only practice', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  const earlier = {
    id: crypto.randomUUID(),
    date: daysAgo(2),
    questionIds: [...'abcde'],
    answers: [0, 0, 0, 0, 0],
    score: 2,
  };
  await person.has('quiz-attempts', earlier.date, earlier);
  await person.signInOn(page);
  await openQuiz(page);
  await questionOn(page, 1);
  await inspect(page, 'quiz-question');
  const first = await answer(page, 1, false);
  await inspect(page, 'quiz-explanation');
  await moveOn(page);
  const asked = [first, ...(await finish(page, [true, true, false, true]))];

  await expect(heading(page, 'Your score: 3 of 5')).toBeFocused();
  await expect(page.getByRole('slider', { name: 'Score by day' })).toHaveAttribute(
    'aria-valuetext',
    /: 3 of 5$/,
  );
  await see(page, 'Average 2.5 of 5 over 2 days');
  await inspect(page, 'quiz-score');
  await tap(page, 'Look back at the answers');
  await expect(shown(page, 'Worth another look')).toHaveCount(2);
  await inspect(page, 'quiz-answers');
  await tap(page, 'Close');

  await tap(page, 'Go back');
  await see(page, 'Done: 3 of 5');
  await openQuiz(page);
  await see(page, 'practice only');
  await tap(page, 'Practise again');
  await see(page, 'Practice round');
  expect(await finish(page, [true, true, true, true, true])).toEqual(asked);
  await see(page, 'In practice: 5 of 5');
  await see(page, 'stays 3 of 5');
  await see(page, 'Average 2.5 of 5 over 2 days');
  await expect
    .poll(() => person.stored('quiz-attempts'))
    .toMatchObject([{ score: 2 }, { score: 3, questionIds: asked }]);
});

test('a half-done quiz resumes after a restart, and keeps its date past midnight', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  await page.clock.install({ time: '2024-05-03T23:00:00Z' });
  await person.signInOn(page);
  await openQuiz(page);
  await answer(page, 1, true);
  await moveOn(page);
  await answer(page, 2, false);
  await tap(page, 'Go back');
  await see(page, '2 of 5 answered');
  await inspect(page, 'quiz-half-done');
  await page.reload();
  await openQuiz(page);
  await see(page, 'Not quite');
  await moveOn(page);

  await page.clock.fastForward('01:10:00');
  await finish(page, [true, true, true]);
  await see(page, 'Friday 3 May');
  await expect.poll(() => person.stored('quiz-attempts')).toMatchObject([{ date: '2024-05-03', score: 4 }]);
  await tap(page, "Go to today's quiz");
  await questionOn(page, 1);
  await expect(shown(page, 'Practice round')).toHaveCount(0);
});

test('two offline phones ask the same five, and the first to finish is the one scored', async ({
  page,
  newPhone,
  newPerson,
}) => {
  const person = await newPerson();
  const other = await newPhone();
  for (const phone of [page, other]) {
    await person.signInOn(phone);
    await phone.context().setOffline(true);
    await openQuiz(phone);
  }
  const asked = await finish(page, [true, false, false, false, false]);
  expect(await finish(other, [true, true, true, true, true])).toEqual(asked);

  await other.context().setOffline(false);
  await expect.poll(() => person.stored('quiz-attempts'), { timeout: 40_000 }).toMatchObject([{ score: 5 }]);
  await page.context().setOffline(false);
  await expect.poll(() => person.stored('quiz-attempts'), { timeout: 40_000 }).toMatchObject([{ score: 1 }]);
  await other.reload();
  await see(other, 'Your score for the day stays 1 of 5');
});
