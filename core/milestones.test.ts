import { expect, it } from 'vitest';

import { goalsOf, isAboutStreaks, isReached } from './milestones';
import { moduleIds } from './modules';
import { milestoneName } from './records/kinds';
import { addSummaries } from './summary';

const skills = moduleIds.flatMap((module) => [1, 2].map((number) => ({ id: `${module}${number}`, module })));
const goals = (part) => goalsOf(addSummaries([part]), skills);
const reached = (part) => goals(part).filter(isReached).map(milestoneName);

/** A run of that many days, a missed day, then six more. */
const run = (days) => ({
  activeRuns: [
    [1, days],
    [days + 2, days + 7],
  ],
});
const practised = (counts) => ({
  skills: Object.fromEntries(
    Object.entries(counts).map(([id, practices]) => [id, { practices, helpfulness: 0, lastPractised: '' }]),
  ),
});

it('starts with nothing reached', () => {
  expect(reached({})).toEqual([]);
});

it.each([
  ['streak7', run(6), run(7)],
  ['streak30', run(29), run(30)],
  ['streak100', run(99), run(100)],
  ['quiz10', { quizzes: 9 }, { quizzes: 10 }],
  ['firstMastery', practised({ emotion1: 29, distress1: 29 }), practised({ emotion1: 30 })],
  ...moduleIds.map((module) => [
    `moduleComplete-${module}`,
    practised({ [`${module}1`]: 9 }),
    practised({ [`${module}1`]: 1, [`${module}2`]: 1 }),
  ]),
])('reaches %s at its mark, and not a step before', (name, justShort, enough) => {
  expect(reached(enough)).toEqual([...reached(justShort), name]);
});

it('knows which milestones speak of streaks', () => {
  expect(goals({}).filter(isAboutStreaks).map(milestoneName)).toEqual(['streak7', 'streak30', 'streak100']);
});
