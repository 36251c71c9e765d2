// The audio that ships inside the app.
import type { AudioSource, BundledSound } from '@/types/audio';

export const bundledSounds: Record<BundledSound, AudioSource> = {
  bell: require('../../assets/audio/bell.m4a'),
  'room-tone': require('../../assets/audio/room-tone.m4a'),
  'crisis-resilience': require('../../assets/audio/crisis-resilience.m4a'),
};
