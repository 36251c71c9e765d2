import fc from 'fast-check';
import { expect, it } from 'vitest';

import { skills } from '@/content/skills';

import { asksForHelp } from './asksForHelp';
import { searchSkills } from './search';

const found = (query) => searchSkills(query).map(({ id }) => id);

it.each([
  ['panic', 'tip-paced-breathing'],
  ["can't sleep", 'sleep-habits'],
  ['say no', 'saying-no'],
  ['dearman', 'dear-man'],
  ['wise', 'wise-mind'],
  ['radicle acceptence', 'radical-acceptance'],
  ['5-4-3-2-1', 'five-senses-grounding'],
])('"%s" finds %s first', (query, id) => {
  expect(found(query)[0]).toBe(id);
});

it.each([
  ['pnaic', 'tip-paced-breathing'],
  ['anxeity', 'check-the-facts'],
  ['I am so angry at my mum', 'opposite-action-anger'],
  ['lonel', 'finding-friends'],
])('"%s" finds %s', (query, id) => {
  expect(found(query).slice(0, 6)).toContain(id);
});

it.each(['tipp', 'TIP', 't.i.p.p.'])('"%s" finds the four TIP skills', (query) => {
  expect(found(query).slice(0, 4)).toEqual(Array(4).fill(expect.stringMatching(/^tip-/)));
});

it.each(['cant sleep', 'can’t sleep', "  CAN'T   Sleep! "])('takes "%s" as "can\'t sleep"', (query) => {
  expect(found(query)).toEqual(found("can't sleep"));
});

it('finds every skill first by its title, and near the top by each of its keywords', () => {
  expect(skills.filter(({ id, title }) => found(title)[0] !== id).map(({ id }) => id)).toEqual([]);
  const misses = skills.flatMap(({ id, keywords }) =>
    keywords
      .filter((keyword) => !found(keyword).slice(0, 12).includes(id))
      .map((keyword) => `${id}: ${keyword}`),
  );
  expect(misses).toEqual([]);
});

it.each(['', '  ', '?!', '🙂', 'zzzz', 'constructor'])('finds nothing for "%s"', (query) => {
  expect(found(query)).toEqual([]);
});

it('gives the same skills for any text, whatever its case', () => {
  fc.assert(
    fc.property(fc.string(), (query) => void expect(found(query.toUpperCase())).toEqual(found(query))),
  );
});

it.each([
  'suicidal',
  'sucide',
  'suicdie',
  'I want to die',
  'kill my self',
  'kms',
  'i don’t want to be here',
  'SELF HARM',
  'selfharm',
  'self-harming',
  'cutting',
  'i hurt myslef',
  'overdose',
  'abused',
  'he hits me',
  'afraid of my husband',
  'dont wanna live',
  'took too many pills',
  'domestic violence',
])('offers help for "%s"', (query) => {
  expect(asksForHelp(query)).toBe(true);
});

it("offers no help for a skill's title, or for everyday troubles", () => {
  const everyday = [
    'panic',
    "can't sleep",
    'say no',
    'self-care',
    'putting it off',
    'diet',
    'deadline',
    'hate myself',
    'cut down drinking',
    'want to say no',
  ];
  expect([...skills.map(({ title }) => title), ...everyday].filter(asksForHelp)).toEqual([]);
});
