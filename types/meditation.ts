// A guided session and a soundscape as the catalogue lists them.
import type { SessionId, SoundscapeId } from '@middlewater/core/media';
import type { MeditationScript, VoiceTable } from '@middlewater/core/meditationScript';

import type { IconName } from './icon';
import type { Caution } from './skill';

export type MeditationKind = 'crisis' | 'reset' | 'breathing';

interface Listing {
  title: string;
  summary: string;
  icon: IconName;
  /** Where the API serves the audio. */
  audioPath: string;
  isFree: boolean;
}

export interface MeditationSession extends Listing {
  id: SessionId;
  kind: MeditationKind;
  defaultMinutes: number;
  /** The screen is left to go dark, and the bell is soft. */
  isForSleep?: boolean;
  cautions: Caution[];
  script: MeditationScript;
  voice: VoiceTable;
}

export interface Soundscape extends Listing {
  id: SoundscapeId;
}

/** What a session's own file holds. The catalogue gives it the rest. */
export type MeditationText = Omit<MeditationSession, 'audioPath' | 'isFree' | 'voice'>;
