import { readFileSync } from 'node:fs';

import { sessionIds, soundscapeIds } from '@middlewater/core/media';
import { scriptCues } from '@middlewater/core/meditationScript';
import { describe, expect, test } from 'vitest';

import { meditations, soundscapes } from '.';

const everything = [...meditations, ...soundscapes];

test('the catalogue lists what the server serves', () => {
  expect(everything.map(({ id }) => id)).toEqual([...sessionIds, ...soundscapeIds]);
  for (const { audioPath } of everything) {
    expect(readFileSync(`server${audioPath}.m4a`).toString('latin1', 4, 11)).toBe('ftypM4A');
  }
});

test('one session of each kind is free, with Ocean, and no crisis session is locked', () => {
  const free = everything.filter(({ isFree }) => isFree).map(({ id }) => id);
  expect(free).toEqual(['crisis-resilience', 'daily-reset', 'quick-breathing', 'ocean']);
  expect(meditations.filter(({ kind, isFree }) => kind === 'crisis' && !isFree)).toEqual([]);
});

test('the bundled crisis session is the served one', () => {
  const bundled = readFileSync('assets/audio/crisis-resilience.m4a');
  expect(bundled.equals(readFileSync('server/media/crisis-resilience.m4a'))).toBe(true);
});

describe.each(meditations)('$id', ({ id, kind, script, voice }) => {
  test('the audio says the current words, each cue once', () => {
    expect(Object.keys(voice), `Run "npm run audio:make -- ${id}"`).toEqual(scriptCues(script));
  });

  test('the player has two seconds of silence in which to pause after a cue', () => {
    const clips = Object.values(voice);
    clips.slice(1).forEach((next, index) => {
      expect(next.start - clips[index].start - clips[index].seconds).toBeGreaterThanOrEqual(2);
    });
  });

  test('has a pace only if it is a breathing session', () => {
    expect(script.pace !== undefined).toBe(kind === 'breathing');
  });
});
