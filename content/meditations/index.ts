// The catalogue of guided sessions and soundscapes. `npm run audio:make` writes voice.json.
import { isFreeMedia, type MediaId } from '@middlewater/core/media';

import type { MeditationSession, MeditationText, Soundscape } from '@/types/meditation';

import { bodyScan } from './body-scan';
import { boxBreathing } from './box-breathing';
import { crisisResilience } from './crisis-resilience';
import { dailyReset } from './daily-reset';
import { lovingKindness } from './loving-kindness';
import { quickBreathing } from './quick-breathing';
import { ridingAnUrge } from './riding-an-urge';
import voice from './voice.json';
import { windingDown } from './winding-down';
import { wiseMind } from './wise-mind';

function served<Id extends MediaId>(id: Id) {
  return { id, audioPath: `/media/${id}`, isFree: isFreeMedia(id) };
}

const listed = (text: MeditationText): MeditationSession => ({
  ...text,
  ...served(text.id),
  voice: voice[text.id],
});

export const crisisMeditation = listed(crisisResilience);

export const meditations = [
  crisisResilience,
  dailyReset,
  quickBreathing,
  wiseMind,
  bodyScan,
  ridingAnUrge,
  lovingKindness,
  windingDown,
  boxBreathing,
].map(listed);

export const findMeditation = (id: string) => meditations.find((session) => session.id === id);

export const soundscapes: Soundscape[] = [
  { ...served('ocean'), title: 'Ocean', summary: 'Slow waves on a shingle shore.', icon: 'water-outline' },
  {
    ...served('rain'),
    title: 'Rain',
    summary: 'Steady rain, heard from under the eaves.',
    icon: 'rainy-outline',
  },
  {
    ...served('nature'),
    title: 'Nature',
    summary: 'Birds, a breeze and a small brook.',
    icon: 'leaf-outline',
  },
  { ...served('fire'), title: 'Fire', summary: 'Logs burning low in a hearth.', icon: 'flame-outline' },
];
