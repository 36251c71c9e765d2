// The totals behind streaks, mastery and milestones. Summaries add up, so old records need only be read once.
import { dayNumber, type Day } from './days';
import { ruleOf, type DataOf, type Kind } from './records/kinds';
import { joinRuns, secondsForAnActiveDay, type Run } from './streak';

export interface SkillTotals {
  practices: number;
  /** The sum of those practices' ratings. */
  helpfulness: number;
  lastPractised: Day;
}

export interface Summary {
  activeRuns: Run[];
  entries: number;
  quizzes: number;
  listenedSeconds: number;
  skills: Record<string, SkillTotals>;
}

const only = (day: Day): Run[] => [[dayNumber(day), dayNumber(day)]];

const contributions: { [K in Kind]?: (data: DataOf<K>, day: Day) => Partial<Summary> } = {
  diary: (_, day) => ({ entries: 1, activeRuns: only(day) }),
  'quiz-attempts': () => ({ quizzes: 1 }),
  'meditation-logs': ({ listenedSeconds }, day) => ({
    listenedSeconds,
    activeRuns: listenedSeconds >= secondsForAnActiveDay ? only(day) : [],
  }),
  practices: ({ completedAt, skillId, helpfulness }, day) =>
    completedAt
      ? { activeRuns: only(day), skills: { [skillId]: { practices: 1, helpfulness, lastPractised: day } } }
      : {},
};

export function addSummaries(parts: readonly Partial<Summary>[]): Summary {
  const total = (field: 'entries' | 'quizzes' | 'listenedSeconds') =>
    parts.reduce((sum, part) => sum + (part[field] ?? 0), 0);
  const skills = new Map<string, SkillTotals>();
  for (const part of parts) {
    for (const [id, more] of Object.entries(part.skills ?? {})) {
      const { practices = 0, helpfulness = 0, lastPractised = '' } = skills.get(id) ?? {};
      skills.set(id, {
        practices: practices + more.practices,
        helpfulness: helpfulness + more.helpfulness,
        lastPractised: more.lastPractised > lastPractised ? more.lastPractised : lastPractised,
      });
    }
  }
  return {
    activeRuns: joinRuns(parts.flatMap((part) => part.activeRuns ?? [])),
    entries: total('entries'),
    quizzes: total('quizzes'),
    listenedSeconds: total('listenedSeconds'),
    skills: Object.fromEntries(skills),
  };
}

export function summarise<K extends Kind>(kind: K, records: readonly DataOf<K>[]): Summary {
  const contribute = contributions[kind];
  const { dayOf } = ruleOf(kind);
  return addSummaries(contribute && dayOf ? records.map((data) => contribute(data, dayOf(data))) : []);
}
