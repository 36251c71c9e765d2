import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { middleCues, scriptCues } from './meditationScript';
import { buildTimeline, clampMinutes, cueAt, fadeAt, latestCueAt } from './meditationTimeline';

const script = {
  opening: ['hello'],
  middle: [
    ['feet', 'toes'],
    ['hands', 'fingers'],
  ],
  reminders: ['return', 'soften', 'listen'],
  closing: ['goodbye'],
};
const voice = Object.fromEntries(
  scriptCues(script).map((text, index) => [text, { start: index * 7, seconds: 5 }]),
);
const timeline = buildTimeline({ script, voice }, 20);

describe('clampMinutes', () => {
  test.each([
    [95, 90],
    [90, 90],
    [12, 10],
    [13, 15],
    [0, 5],
    [-20, 5],
    [Infinity, 90],
    [NaN, 5],
  ])('%d becomes %d', (minutes, clamped) => {
    expect(clampMinutes(minutes)).toBe(clamped);
  });

  test('gives a length on the picker for any number', () => {
    const lengths = Array.from({ length: 18 }, (_, index) => 5 + index * 5);
    fc.assert(
      fc.property(fc.double(), (minutes) => {
        expect(lengths).toContain(clampMinutes(minutes));
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [1, 'feet hands'],
  [3, 'feet toes hands'],
  [4, 'feet toes hands fingers'],
  [8, 'feet return toes soften hands listen fingers return'],
])('a middle of %d cues is "%s"', (count, words) => {
  expect(middleCues(script, count).join(' ')).toBe(words);
});

test('the bell rings when the timer ends, and never later than 90 minutes', () => {
  expect(timeline.bellAt).toBe(1200);
  expect(buildTimeline({ script, voice }, 95).bellAt).toBe(5400);
});

test('a cue is due from its first moment to its last, and its caption outlasts it', () => {
  expect([2.9, 3, 7.9, 8].map((at) => cueAt(timeline, at)?.text)).toEqual([
    undefined,
    'hello',
    'hello',
    undefined,
  ]);
  expect([2.9, 8, 9999].map((at) => latestCueAt(timeline, at)?.text)).toEqual([
    undefined,
    'hello',
    'goodbye',
  ]);
});

test('the soundscape fades in, holds, and is gone at the bell', () => {
  const moments = [-1, 0, 2, 4, 600, 1192, 1196, 1200, 1300];
  expect(moments.map((at) => fadeAt(timeline, at))).toEqual([0, 0, 0.5, 1, 1, 1, 0.5, 0, 0]);
});

test('a cue with no audio is refused by name', () => {
  expect(() => buildTimeline({ script: { ...script, closing: ['farewell'] }, voice }, 5)).toThrow(
    '"farewell"',
  );
});
