// What the diary card's nine fields are called, on screen and in exports.
import type { EmotionKey, UrgeKey } from '@middlewater/core/diaryCard';

export const emotionLabels: Record<EmotionKey, string> = {
  sadness: 'Sadness',
  anxiety: 'Anxiety',
  anger: 'Anger',
  shame: 'Shame',
  joy: 'Joy',
};

export const urgeLabels: Record<UrgeKey, string> = {
  selfHarm: 'Self-harm',
  suicidalThoughts: 'Suicidal thoughts',
  substance: 'Substance use',
  quitTherapy: 'Quitting therapy',
};
