// Every audio file that the project makes: where it goes, how long it is and how loud.
import type { MediaId, SoundscapeId } from '@middlewater/core/media';

import { bell } from './sounds/bell';
import { fire } from './sounds/fire';
import { nature } from './sounds/nature';
import { ocean } from './sounds/ocean';
import { rain } from './sounds/rain';
import { roomTone } from './sounds/roomTone';
import type { Signal } from './synth/signal';

export interface Sound {
  path: string;
  make: (seconds: number) => Signal[];
  loops: boolean;
  /** For a loop, a multiple of 8: that is a whole number of AAC frames, so nothing pads the seam. */
  seconds: number;
  lufs: number;
  kbps: number;
}

export const servedPath = (id: MediaId) => `server/media/${id}.m4a`;

export const sounds = {
  ocean: { path: servedPath('ocean'), make: ocean, loops: true, seconds: 96, lufs: -26, kbps: 96 },
  rain: { path: servedPath('rain'), make: rain, loops: true, seconds: 120, lufs: -26, kbps: 144 },
  nature: { path: servedPath('nature'), make: nature, loops: true, seconds: 120, lufs: -26, kbps: 96 },
  fire: { path: servedPath('fire'), make: fire, loops: true, seconds: 80, lufs: -26, kbps: 128 },
  bell: { path: 'assets/audio/bell.m4a', make: bell, loops: false, seconds: 9, lufs: -25, kbps: 64 },
  'room-tone': {
    path: 'assets/audio/room-tone.m4a',
    make: roomTone,
    loops: true,
    seconds: 16,
    lufs: -58,
    kbps: 32,
  },
  tiny: { path: 'test/fixtures/tiny.m4a', make: bell, loops: false, seconds: 2, lufs: -26, kbps: 16 },
} satisfies Record<SoundscapeId | 'bell' | 'room-tone' | 'tiny', Sound>;

export const voiceFormat = { lufs: -22, kbps: 32, hz: 24_000 };
export const voiceTablePath = 'content/meditations/voice.json';
export const bundledSession = {
  id: 'crisis-resilience',
  path: 'assets/audio/crisis-resilience.m4a',
} as const;
