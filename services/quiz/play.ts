// Starts a round from the bank, and keeps the score of the day's first.
import type { Day } from '@middlewater/core/days';
import { pickQuestions, scoreOf } from '@middlewater/core/quiz';

import { quizQuestions } from '@/content/quiz';
import type { RecordStore } from '@/services/records/store';
import type { Cryptography } from '@/types/storage';

import type { Round } from './round';

const bank = new Map(quizQuestions.map((question) => [question.id, question]));

export const findQuestion = (id: string) => bank.get(id);

export async function newRound(userId: string, date: Day, crypto: Cryptography): Promise<Round> {
  const questionIds = await pickQuestions([...bank.keys()], userId, date, crypto.digest);
  return { id: crypto.uuid(), date, questionIds, answers: [], at: 0 };
}

/** Does nothing once the day has a score. */
export async function keepScore(store: RecordStore, { id, date, questionIds, answers }: Round) {
  if (store.get('quiz-attempts', date)) return;
  const score = scoreOf({ questionIds, answers }, findQuestion);
  await store.save('quiz-attempts', date, { id, date, questionIds, answers, score });
}
