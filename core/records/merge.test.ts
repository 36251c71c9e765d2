import fc from 'fast-check';
import { expect, test } from 'vitest';

import { merge } from './merge';

const at = (hour) => `2027-01-05T0${hour}:00:00.000Z`;
const revision = (mutationId, hour, more = {}) => ({ mutationId, updatedAt: at(hour), data: {}, ...more });
const stored = (...given) => ({ version: 4, ...revision(...given) });
const write = (...given) => ({ baseVersion: 0, ...revision(...given) });
const standsAlone = { writeStands: true, loser: null };
const isDropped = { writeStands: false, loser: null };

test('an edit of the current revision stands, whatever the clocks say', () => {
  expect(merge('diary', stored('a', 9), write('b', 1, { baseVersion: 4 }))).toEqual(standsAlone);
  expect(merge('diary', stored('a', 9), write('b', 1, { supersedes: ['a'] }))).toEqual(standsAlone);
});

test('a version number that matches by chance does not outweigh the lineage', () => {
  const unseen = stored('a', 1);
  const fromLostAccount = write('b', 2, { baseVersion: 4, supersedes: ['other'] });
  expect(merge('diary', unseen, fromLostAccount)).toEqual({ writeStands: true, loser: unseen });
});

test('a revision that arrives after its own successor is dropped', () => {
  expect(merge('diary', stored('b', 1, { supersedes: ['a'] }), write('a', 9))).toEqual(isDropped);
});

test('a deletion that loses leaves nothing to keep', () => {
  expect(merge('diary', stored('a', 2), write('b', 1, { data: null }))).toEqual(isDropped);
});

test('a Replaced version can be deleted, but neither changed nor brought back', () => {
  expect(merge('replaced-versions', stored('a', 2), write('b', 1, { data: null }))).toEqual(standsAlone);
  expect(merge('replaced-versions', stored('a', 1), write('b', 2, { baseVersion: 4 }))).toEqual(isDropped);
  expect(merge('replaced-versions', stored('a', 1, { data: null }), write('b', 2))).toEqual(isDropped);
});

test.each([
  ['diary', Math.max, true],
  ['practices', Math.max, false],
  ['quiz-attempts', Math.min, false],
])('a conflict over %s has one winner, whichever side arrives first', (kind, pick, keepsLoser) => {
  function meet(first, second) {
    const { writeStands, loser } = merge(kind, stored(...first), write(...second));
    return { winner: writeStands ? second : first, kept: loser?.mutationId };
  }
  const property = fc.property(fc.nat(2), fc.nat(2), (one, other) => {
    const outcome = meet(['a', one], ['b', other]);
    expect(meet(['b', other], ['a', one])).toEqual(outcome);
    expect(outcome.winner[1]).toBe(pick(one, other));
    expect(outcome.kept).toBe(keepsLoser ? 'ab'.replace(outcome.winner[0], '') : undefined);
  });
  fc.assert(property);
});
