// Where a recording of a cue goes. Its name comes from its words, so it can never play under other ones.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const recordingsFolder = (sessionId: string) => join('recordings', sessionId);

export function cueFileName(text: string): string {
  const firstWords =
    text
      .toLowerCase()
      .match(/[a-z]+/g)
      ?.slice(0, 5) ?? [];
  return `${[...firstWords, createHash('sha256').update(text).digest('hex').slice(0, 6)].join('-')}.wav`;
}

/** The paths of the recordings in `folder`, by their words. One that fits no cue is a mistake, and is refused. */
export function findRecordings(folder: string, cues: string[]): Map<string, string> {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => !name.startsWith('.')) : [];
  return new Map(
    names.map((name) => {
      const text = cues.find((cue) => cueFileName(cue) === name);
      if (!text) throw new Error(`${join(folder, name)} fits no cue. "npm run audio:cues" lists the names.`);
      return [text, join(folder, name)];
    }),
  );
}
