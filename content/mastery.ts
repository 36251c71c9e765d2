// What the levels of mastery are called.
import type { MasteryLevel } from '@middlewater/core/mastery';

export const masteryLabels: Record<MasteryLevel, string> = {
  new: 'New',
  learning: 'Learning',
  practising: 'Practising',
  confident: 'Confident',
  mastered: 'Mastered',
};
