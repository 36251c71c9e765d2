// The three kinds of session, in the order that the tab lists them.
import type { Accent } from '@/constants/colors';
import type { MeditationKind } from '@/types/meditation';

export const kinds: Record<MeditationKind, { title: string; accent: Accent }> = {
  crisis: { title: 'For a hard moment', accent: 'blue' },
  breathing: { title: 'Breathing', accent: 'violet' },
  reset: { title: 'Mindfulness', accent: 'green' },
};
