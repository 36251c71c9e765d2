// The whole quiz bank. Saved attempts hold question ids and option positions, so both must stay as they are.
import type { QuizQuestion } from '@/types/quiz';

import { distressQuestions } from './distress';
import { emotionQuestions } from './emotion';
import { interpersonalQuestions } from './interpersonal';
import { mindfulnessQuestions } from './mindfulness';

export const quizQuestions: QuizQuestion[] = [
  ...mindfulnessQuestions,
  ...distressQuestions,
  ...emotionQuestions,
  ...interpersonalQuestions,
];
