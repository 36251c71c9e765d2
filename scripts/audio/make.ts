// Makes the audio: `npm run audio:make`, or `npm run audio:make -- rain body-scan` for some of it.
import { copyFileSync, writeFileSync } from 'node:fs';

import { scriptCues } from '@middlewater/core/meditationScript';

import { meditations } from '@/content/meditations';

import { encode } from './ffmpeg';
import { bundledSession, servedPath, sounds, voiceFormat, voiceTablePath } from './files';
import { encodeLoop } from './loop';
import { recordingsFolder } from './voice/recordings';
import { voiceTrack } from './voice/track';

const names = [...Object.keys(sounds), ...meditations.map(({ id }) => id)];
const wanted = process.argv.length > 2 ? process.argv.slice(2) : names;
const unknown = wanted.find((name) => !names.includes(name));
if (unknown) {
  console.error(`There is no audio called "${unknown}". Choose from: ${names.join(', ')}.`);
  process.exit(1);
}

for (const [, sound] of Object.entries(sounds).filter(([name]) => wanted.includes(name))) {
  const write = sound.loops ? encodeLoop : encode;
  write(sound.path, sound.make(sound.seconds), sound);
  console.log(sound.path);
}

const tables = Object.fromEntries(meditations.map(({ id, voice }) => [id, voice]));
for (const { id, script } of meditations.filter(({ id }) => wanted.includes(id))) {
  const { track, table } = voiceTrack(scriptCues(script), recordingsFolder(id));
  encode(servedPath(id), [track], voiceFormat);
  if (id === bundledSession.id) copyFileSync(servedPath(id), bundledSession.path);
  tables[id] = table;
  writeFileSync(voiceTablePath, `${JSON.stringify(tables, null, 2)}\n`);
  console.log(servedPath(id));
}
