import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { cueFileName, findRecordings } from './recordings';

function folderWith(...names) {
  const folder = mkdtempSync(join(tmpdir(), 'recordings-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const name of names) writeFileSync(join(folder, name), '');
  return folder;
}

test('a recording stands in for its own cue alone', () => {
  const name = cueFileName('Good night.');
  const folder = folderWith(name, '.DS_Store');
  expect([...findRecordings(folder, ['Welcome.', 'Good night.'])]).toEqual([
    ['Good night.', join(folder, name)],
  ]);
});

test('a session needs no folder of recordings', () => {
  expect(findRecordings(join(folderWith(), 'missing'), ['Welcome.']).size).toBe(0);
});

test('a recording of words that have since changed is refused by name', () => {
  const name = cueFileName('Notice the weight of your feet.');
  expect(() => findRecordings(folderWith(name), ['Notice the weight of your hands.'])).toThrow(name);
});
