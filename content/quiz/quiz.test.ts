// Holds the quiz bank to its size, shape and wording, and shows that guessing does not pay.
import { moduleIds } from '@middlewater/core/modules';
import { describe, expect, it } from 'vitest';

import type { QuizQuestion } from '@/types/quiz';

import { quizQuestions } from './index';

const skillsPerModule = { mindfulness: 17, distress: 26, emotion: 24, interpersonal: 19 };
const guessingLimit = 0.35;

const idsWhere = (matches: (question: QuizQuestion) => boolean) =>
  quizQuestions.filter(matches).map(({ id }) => id);
const repeats = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);
const wholeText = ({ scenario, options, explanation }: QuizQuestion) =>
  [scenario, ...options, explanation].join('\n');
const words = (text: string): string[] => text.toLowerCase().match(/[a-z']+/g) ?? [];

describe('the bank', () => {
  it('has 150 questions', () => {
    expect(quizQuestions).toHaveLength(150);
  });

  it.each(moduleIds)('gives %s an even share, over as many skills as it has', (module) => {
    const questions = quizQuestions.filter((question) => question.module === module);
    expect([37, 38]).toContain(questions.length);
    expect(new Set(questions.map(({ skillId }) => skillId)).size).toBe(skillsPerModule[module]);
  });

  it('links to 86 different skills', () => {
    expect(new Set(quizQuestions.map(({ skillId }) => skillId)).size).toBe(86);
  });

  it.each(['id', 'scenario', 'explanation'] as const)('repeats no %s', (field) => {
    expect(repeats(quizQuestions.map((question) => question[field]))).toEqual([]);
  });
});

describe('every question', () => {
  const rules: Record<string, (question: QuizQuestion) => boolean> = {
    'has a descriptive slug for an id': ({ id }) => /^[a-z]+(-[a-z]+)+$/.test(id),
    'has a short scenario that ends by asking': ({ scenario }) =>
      scenario.length <= 260 && scenario.endsWith('?'),
    'has three or four different options': ({ options }) =>
      [3, 4].includes(options.length) && repeats(options).length === 0,
    'has one of its options as the answer': ({ options, correctIndex }) =>
      options[correctIndex] !== undefined,
    'explains in two or three sentences': ({ explanation }) =>
      [2, 3].includes(explanation.split(/(?<=[.?!]"?) (?=["A-Z])/).length),
    "explains without naming an option's place": ({ explanation }) =>
      !/\b(first|second|third|fourth|last) (option|answer|choice)\b|\b([Oo]ption|[Aa]nswer) [A-D1-4]\b/.test(
        explanation,
      ),
    'uses straight quotation marks': (question) => !/[‘’“”]/.test(wholeText(question)),
    'avoids common American spellings': (question) =>
      !/behavior|neighbor|favor|color|practic(ed|ing)|(apolog|real|recogn)iz/i.test(wholeText(question)),
    'avoids words for self-harm': (question) =>
      !/self-harm|suicid|overdos|razor|blade|\b(cut|burn|kill|hang)\w* \w+sel(f|ves)\b/i.test(
        wholeText(question),
      ),
  };

  it.each(Object.entries(rules))('%s', (_rule, holds) => {
    expect(idsWhere((question) => !holds(question))).toEqual([]);
  });
});

describe('guessing', () => {
  type Appeal = (option: string, scenario: string) => number;

  const shareWhere = (matches: (question: QuizQuestion) => boolean) =>
    idsWhere(matches).length / quizQuestions.length;

  function favouredPositions({ options, scenario }: QuizQuestion, appeal: Appeal) {
    const scores = options.map((option) => appeal(option, scenario));
    return [...scores.keys()].filter((index) => scores[index] === Math.max(...scores));
  }

  /** The average score of someone who picks at random among the options that appeal most. */
  function expectedScore(appeal: Appeal) {
    const points = quizQuestions.map((question) => {
      const favoured = favouredPositions(question, appeal);
      return favoured.includes(question.correctIndex) ? 1 / favoured.length : 0;
    });
    return points.reduce((sum, point) => sum + point) / points.length;
  }

  it.each([0, 1, 2, 3])('position %i does not pay', (position) => {
    expect(shareWhere(({ correctIndex }) => correctIndex === position)).toBeLessThanOrEqual(guessingLimit);
  });

  it.each([
    ['longest', 1],
    ['shortest', -1],
  ])('the %s option does not pay, even if every tie is won', (_name, direction) => {
    const share = shareWhere((question) =>
      favouredPositions(question, (option) => direction * option.length).includes(question.correctIndex),
    );
    expect(share).toBeLessThanOrEqual(guessingLimit);
  });

  const tells: Record<string, Appeal> = {
    "the scenario's own words": (option, scenario) =>
      words(option).filter((word) => word.length > 3 && words(scenario).includes(word)).length,
    'gentle or hedged words': (option) =>
      Number(
        /\b(may|might|could|perhaps|probably|gentl[ey]|kind(ly)?|calm(ly)?|soft(ly)?|little)\b/i.test(option),
      ),
    'absolute words': (option) =>
      Number(/\b(always|never|all|every|only|must|should|nothing)\b/i.test(option)),
    'two parts joined by "and"': (option) => Number(words(option).includes('and')),
    'a comma': (option) => Number(option.includes(',')),
  };

  it.each(Object.entries(tells))('seeking or avoiding %s does not pay', (_tell, appeal) => {
    expect(expectedScore(appeal)).toBeLessThanOrEqual(guessingLimit);
    expect(expectedScore((option, scenario) => -appeal(option, scenario))).toBeLessThanOrEqual(guessingLimit);
  });
});
