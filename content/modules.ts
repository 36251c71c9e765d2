// How each module is introduced.
import type { ModuleId } from '@middlewater/core/modules';

import type { IconName } from '@/types/icon';

export const modules: Record<ModuleId, { title: string; summary: string; icon: IconName }> = {
  mindfulness: { title: 'Mindfulness', summary: 'Being here, one moment at a time.', icon: 'eye-outline' },
  distress: {
    title: 'Distress Tolerance',
    summary: 'Getting through hard moments without making them harder.',
    icon: 'umbrella-outline',
  },
  emotion: {
    title: 'Emotion Regulation',
    summary: 'Understanding feelings, and having more say in them.',
    icon: 'partly-sunny-outline',
  },
  interpersonal: {
    title: 'Interpersonal Effectiveness',
    summary: 'Asking, saying no and staying close, with self-respect.',
    icon: 'people-outline',
  },
};
