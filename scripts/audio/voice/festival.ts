// Speaks cues with Festival's SLT voice, one sentence at a time so that each has room after it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const workFolder = '.cache/audio';

/** Writes each cue to a wav file of the given name, and returns the folder that holds them. */
export function speak(cues: { text: string; fileName: string }[]): string {
  const calls = cues.map(({ text, fileName }) => {
    const sentences = text.split(/(?<=[.?])\s+/).map((sentence) => JSON.stringify(sentence));
    return `(save_cue ${JSON.stringify(join(workFolder, fileName))} (list ${sentences.join(' ')}))`;
  });
  const program = join(workFolder, 'cues.scm');
  mkdirSync(workFolder, { recursive: true });
  writeFileSync(program, calls.join('\n'));
  execFileSync('festival', ['--batch', 'scripts/audio/voice/voice.scm', program], { stdio: 'inherit' });
  return workFolder;
}
