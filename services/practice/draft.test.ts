import { expect, it } from 'vitest';

import { findSkill } from '@/content/skills';

import { answersIn, isWorthKeeping, newDraft, withChoice } from './draft';

const draft = (parts) => ({ ...newDraft('id', new Date(0), '2026-05-03'), ...parts });

it('gathers answers in the order of the steps, without blanks', () => {
  const written = { Assert: ' Would you? ', Express: ' \n', Describe: 'It is late.' };
  expect(answersIn(draft({ written, chosen: { 'Stay Mindful': [] } }), findSkill('dear-man').steps)).toEqual([
    { prompt: 'Describe', text: 'It is late.' },
    { prompt: 'Assert', text: 'Would you?' },
  ]);
});

it('keeps words for good, and taps alone until the end of the next day', () => {
  expect(isWorthKeeping(draft({ position: 2 }), '2026-05-04')).toBe(true);
  expect(isWorthKeeping(draft({ position: 2 }), '2026-05-05')).toBe(false);
  expect(isWorthKeeping(draft({ written: { Describe: 'It is late.' } }), '2036-05-03')).toBe(true);
  expect(isWorthKeeping(draft({ note: 'Hard.' }), '2036-05-03')).toBe(true);
});

it('swaps a single choice, adds to a multiple one, and takes either back', () => {
  const options = ['a', 'b', 'c'];
  expect(withChoice({ options }, ['c'], 'a')).toEqual(['a']);
  expect(withChoice({ options }, ['c'], 'c')).toEqual([]);
  expect(withChoice({ options, multiple: true }, ['c'], 'a')).toEqual(['a', 'c']);
  expect(withChoice({ options, multiple: true }, ['a', 'c'], 'c')).toEqual(['a']);
});
