// What a person did: practices, chain analyses, quizzes, meditations, check-ins, milestones and tickets.
import { z } from 'zod';

import { day, instant, rating, slug, text, uuid } from '../fields';
import { limits } from '../limits';
import { soundscapeIds } from '../media';
import { moduleIds } from '../modules';

// The prompt is stored with the words, so that an answer still makes sense after a skill is rewritten.
const answer = z.looseObject({ prompt: text(80), text: text(limits.answer) });
export type Answer = z.infer<typeof answer>;
const answers = z.array(answer).max(limits.answers);

export const practice = z.looseObject({
  id: uuid,
  skillId: slug,
  date: day.optional(),
  startedAt: instant,
  completedAt: instant.nullable(),
  helpfulness: rating,
  note: text(limits.practiceNote),
  answers: answers.optional(),
  intensityBefore: rating.optional(),
  intensityAfter: rating.optional(),
});
export type Practice = z.infer<typeof practice>;

export const chainAnalysis = z.looseObject({
  id: uuid,
  /** The day that it looks back on. */
  date: day,
  completedAt: instant,
  answers,
});
export type ChainAnalysis = z.infer<typeof chainAnalysis>;

export const crisisEvent = z.looseObject({
  id: uuid,
  diaryEntryId: uuid.nullable(),
  date: day.optional(),
  triggeredAt: instant,
  trigger: z.enum(['diary', 'manual']),
  choice: z.enum(['calledLine', 'openedSkill', 'meditated', 'okay', 'dismissed']),
});
export type CrisisEvent = z.infer<typeof crisisEvent>;

export const quizAttempt = z.looseObject({
  id: uuid,
  date: day,
  questionIds: z.array(z.string().min(1).max(80)).length(5),
  answers: z.array(z.int().min(0).max(3)).length(5),
  score: z.int().min(0).max(5),
});
export type QuizAttempt = z.infer<typeof quizAttempt>;

export const meditationLog = z.looseObject({
  id: uuid,
  sessionId: slug,
  soundscapeId: z.enum(soundscapeIds).nullable(),
  plannedMinutes: z.int().min(5).max(90),
  listenedSeconds: z
    .int()
    .min(0)
    .max(90 * 60),
  date: day,
});
export type MeditationLog = z.infer<typeof meditationLog>;

export const milestone = z.looseObject({
  id: uuid,
  kind: z.enum(['streak7', 'streak30', 'streak100', 'firstMastery', 'moduleComplete', 'quiz10']),
  module: z.enum(moduleIds).optional(),
  achievedAt: instant,
});
export type Milestone = z.infer<typeof milestone>;

export const ticket = z.looseObject({
  id: uuid,
  message: text(limits.ticket).regex(/\S/, 'Tell us what you need help with.'),
  createdAt: instant,
  /** The server decides it, whatever a phone sends. */
  priority: z.boolean().optional(),
});
export type Ticket = z.infer<typeof ticket>;
