// Prints a reading list for a narrator: each cue's file, a tab, and its words.
import { join } from 'node:path';

import { scriptCues } from '@middlewater/core/meditationScript';

import { meditations } from '@/content/meditations';

import { cueFileName, recordingsFolder } from './voice/recordings';

for (const { id, script } of meditations) {
  for (const text of scriptCues(script))
    console.log(`${join(recordingsFolder(id), cueFileName(text))}\t${text}`);
}
