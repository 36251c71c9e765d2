// Every session at every length that the picker offers.
import { breathAt, breathSeconds } from '@middlewater/core/breathing';
import { breathWords } from '@middlewater/core/meditationScript';
import { buildTimeline, clampMinutes, cueAt } from '@middlewater/core/meditationTimeline';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { meditations } from '.';

const lengths = Array.from({ length: 18 }, (_, index) => 5 + index * 5);
const isCount = ({ text }) => Object.values(breathWords).includes(text);
const silences = (cues) => cues.slice(1).map((cue, index) => cue.at - cues[index].at - cues[index].seconds);
const words = (cues) => cues.map(({ text }) => text);
const timelinesOf = (session) => lengths.map((minutes) => buildTimeline(session, minutes));

describe.each(meditations)('$id', (session) => {
  const { opening, middle, reminders, closing, pace } = session.script;
  const timelines = timelinesOf(session);

  test('has a default length that the picker offers', () => {
    expect(clampMinutes(session.defaultMinutes)).toBe(session.defaultMinutes);
  });

  test('opens at once, and closes just before the bell', () => {
    for (const { cues, bellAt } of timelines) {
      expect(words(cues.slice(0, opening.length))).toEqual(opening);
      expect(words(cues.slice(-closing.length))).toEqual(closing);
      expect(cues[0].at).toBe(3);
      expect(bellAt - cues.at(-1).at - cues.at(-1).seconds).toBeCloseTo(6);
    }
  });

  test('never talks over itself, and never leaves the listener for three minutes', () => {
    const all = timelines.flatMap(({ cues }) => silences(cues));
    expect(Math.min(...all)).toBeGreaterThanOrEqual(1);
    expect(Math.max(...all)).toBeLessThan(180);
  });

  test('visits every stage in order, and repeats nothing but reminders', () => {
    for (const { cues } of timelines) {
      const said = words(cues).filter((text) => middle.flat().includes(text));
      const reached = middle.map((stage) => stage.filter((text) => said.includes(text)).length);
      expect(reached).not.toContain(0);
      expect(said).toEqual(middle.flatMap((stage, index) => stage.slice(0, reached[index])));
    }
  });

  test('uses the whole script in 90 minutes, and no reminder more than four times', () => {
    const said = words(timelines.at(-1).cues);
    expect(new Set(said)).toEqual(new Set(Object.keys(session.voice)));
    for (const reminder of reminders)
      expect(said.filter((text) => text === reminder).length).toBeLessThanOrEqual(4);
  });

  test('lengthens its silences, give or take the wait for a new breath', () => {
    const slack = pace ? 2 * breathSeconds(pace) : 0;
    for (const { cues } of timelines) {
      const guidance = cues.filter((cue) => !isCount(cue));
      const gaps = silences(guidance.slice(opening.length - 1, guidance.length - closing.length + 1));
      expect(gaps[0]).toBeGreaterThanOrEqual(8);
      gaps.slice(1).forEach((gap, index) => expect(gap).toBeGreaterThan(gaps[index] - slack));
    }
  });
});

describe.each(meditations.filter(({ script }) => script.pace))('$id', (session) => {
  const { pace } = session.script;
  const oneBreath = Object.keys(pace).map((phase) => breathWords[phase]);

  test('counts whole breaths aloud, each word on the first moment of its phase', () => {
    for (const { cues } of timelinesOf(session)) {
      const counts = cues.filter(isCount);
      const breaths = counts.length / oneBreath.length;
      expect(breaths).toBeGreaterThanOrEqual(8);
      expect(words(counts)).toEqual(Array(breaths).fill(oneBreath).flat());
      for (const { at, text } of counts) {
        const { phase, progress } = breathAt(pace, at);
        expect([breathWords[phase], progress]).toEqual([text, 0]);
      }
    }
  });
});

test('a player that looks at least twice a second meets every cue once, in order', () => {
  const sittings = [
    fc.constantFrom(...meditations),
    fc.constantFrom(...lengths),
    fc.integer({ min: 200, max: 500 }),
  ];
  fc.assert(
    fc.property(...sittings, (session, minutes, everyMs) => {
      const timeline = buildTimeline(session, minutes);
      const heard = [];
      for (let ms = 0; ms <= minutes * 60_000; ms += everyMs) {
        const cue = cueAt(timeline, ms / 1000);
        if (cue && cue !== heard.at(-1)) heard.push(cue);
      }
      expect(heard).toEqual(timeline.cues);
    }),
    { seed: 1, numRuns: 40 },
  );
});
