// One go at a day's five questions. It stays on this phone, so that a half-done quiz resumes.
import type { QuizAttempt } from '@middlewater/core/records/activity';

export const roundName = 'quiz-round';

/** The day's scored attempt takes the id of the round that made it. Any other round that day is practice. */
export interface Round extends Pick<QuizAttempt, 'id' | 'date' | 'questionIds' | 'answers'> {
  /** The question on show, from 0. Past the last, the round is over. */
  at: number;
}
