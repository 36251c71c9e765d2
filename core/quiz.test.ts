import { createHash } from 'node:crypto';

import { quizQuestions } from '@/content/quiz';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayFromNumber, eachDay, lastDays } from './days';
import { pickQuestions, scoreOf, strengthByModule } from './quiz';

const bank = quizQuestions.map(({ id }) => id);
const digest = async (text) => createHash('sha256').update(text).digest('hex');
const picksOver = (days, to, userId) =>
  Promise.all(eachDay(lastDays(days, to)).map((date) => pickQuestions(bank, userId, date, digest)));

it('asks five a day, and none that was asked in the 14 days before', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uuid(), fc.integer({ min: 19_000, max: 30_000 }), async (userId, day) => {
      const picks = await picksOver(15, dayFromNumber(day), userId);
      expect(picks.map((pick) => pick.length)).toEqual(Array(15).fill(5));
      expect(new Set(picks.flat()).size).toBe(75);
    }),
    { numRuns: 25 },
  );
});

it('gives one person the same five on any phone, and another person different ones', async () => {
  const pick = await pickQuestions(bank, 'robin', '2024-05-03', digest);
  expect(await pickQuestions(bank.toReversed(), 'robin', '2024-05-03', digest)).toEqual(pick);
  expect(await pickQuestions(bank, 'sam', '2024-05-03', digest)).not.toEqual(pick);
});

it('gets round to the whole bank within a year', async () => {
  expect(new Set((await picksOver(365, '2024-12-31', 'robin')).flat())).toEqual(new Set(bank));
});

it('scores answers and adds them up by module, passing over a question that it does not know', () => {
  const questions = {
    a: { module: 'distress', correctIndex: 0 },
    b: { module: 'distress', correctIndex: 2 },
    c: { module: 'emotion', correctIndex: 1 },
  };
  const find = (id) => questions[id];
  const first = { questionIds: ['a', 'b', 'c'], answers: [0, 1, 1] };
  const second = { questionIds: ['newer', 'b'], answers: [0, 2] };
  expect(scoreOf(first, find)).toBe(2);
  expect(strengthByModule([first, second], find)).toEqual([
    { module: 'mindfulness', asked: 0, right: 0 },
    { module: 'distress', asked: 3, right: 2 },
    { module: 'emotion', asked: 1, right: 1 },
    { module: 'interpersonal', asked: 0, right: 0 },
  ]);
});
