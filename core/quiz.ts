// The daily quiz. The pick uses no history, so two offline phones ask the same five questions.
import { dayNumber, type Day } from './days';
import { moduleIds, type ModuleId } from './modules';
import type { QuizAttempt } from './records/activity';

export const questionsADay = 5;

// Each day draws on one group, in turn, so a question can't come back within 14 days.
const groups = 15;

type Digest = (text: string) => Promise<string>;
type Answered = Pick<QuizAttempt, 'questionIds' | 'answers'>;
interface Question {
  module: ModuleId;
  correctIndex: number;
}
type FindQuestion<Found = Question> = (id: string) => Found | undefined;

async function shuffle(ids: readonly string[], seed: string, digest: Digest) {
  const hashed = await Promise.all(ids.map(async (id) => ({ id, hash: await digest(`${seed} ${id}`) })));
  return hashed.sort((one, other) => (one.hash < other.hash ? -1 : 1)).map(({ id }) => id);
}

export async function pickQuestions(bank: readonly string[], userId: string, date: Day, digest: Digest) {
  const dealt = await shuffle(bank, userId, digest);
  const turn = dayNumber(date) % groups;
  const group = dealt.filter((_, place) => Math.floor((place * groups) / dealt.length) === turn);
  return (await shuffle(group, userId + date, digest)).slice(0, questionsADay);
}

/** A question that only a newer app knows is left out. */
export const markAnswers = <Found extends Question>(
  { questionIds, answers }: Answered,
  find: FindQuestion<Found>,
) =>
  questionIds.flatMap((id, place) => {
    const question = find(id);
    return question ? { question, isRight: answers[place] === question.correctIndex } : [];
  });

export const scoreOf = (answered: Answered, find: FindQuestion) =>
  markAnswers(answered, find).filter(({ isRight }) => isRight).length;

export function strengthByModule(attempts: readonly Answered[], find: FindQuestion) {
  const marks = attempts.flatMap((attempt) => markAnswers(attempt, find));
  return moduleIds.map((module) => {
    const asked = marks.filter(({ question }) => question.module === module);
    return { module, asked: asked.length, right: asked.filter(({ isRight }) => isRight).length };
  });
}
