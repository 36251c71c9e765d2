// What each milestone takes, and how far a person has come towards it.
import { practicesFor } from './mastery';
import { moduleIds, type ModuleId } from './modules';
import type { Milestone } from './records/activity';
import { bestStreak } from './streak';
import type { Summary } from './summary';

export interface Goal {
  kind: Milestone['kind'];
  module?: ModuleId;
  done: number;
  needed: number;
}

const streakGoals = [
  { kind: 'streak7', needed: 7 },
  { kind: 'streak30', needed: 30 },
  { kind: 'streak100', needed: 100 },
] as const;

export const isAboutStreaks = (goal: Goal) => streakGoals.some(({ kind }) => kind === goal.kind);

export const isReached = ({ done, needed }: Goal) => done >= needed;

export function goalsOf(summary: Summary, skills: readonly { id: string; module: ModuleId }[]): Goal[] {
  const practicesOf = ({ id }: { id: string }) => summary.skills[id]?.practices ?? 0;
  const longestStreak = bestStreak(summary.activeRuns);
  return [
    ...streakGoals.map((goal) => ({ ...goal, done: longestStreak })),
    { kind: 'quiz10', done: summary.quizzes, needed: 10 },
    { kind: 'firstMastery', done: Math.max(0, ...skills.map(practicesOf)), needed: practicesFor.mastered },
    ...moduleIds.map((module): Goal => {
      const counts = skills.filter((skill) => skill.module === module).map(practicesOf);
      return { kind: 'moduleComplete', module, done: counts.filter(Boolean).length, needed: counts.length };
    }),
  ];
}
