// Mastery of a skill, by how many practices of it were completed.
export const masteryLevels = ['new', 'learning', 'practising', 'confident', 'mastered'] as const;
export type MasteryLevel = (typeof masteryLevels)[number];

export const practicesFor: Record<MasteryLevel, number> = {
  new: 0,
  learning: 1,
  practising: 5,
  confident: 15,
  mastered: 30,
};

export const masteryOf = (practices: number): MasteryLevel =>
  masteryLevels.findLast((level) => practices >= practicesFor[level]) ?? 'new';

/** Null once the skill is mastered. */
export function nextMastery(practices: number) {
  const level = masteryLevels.find((candidate) => practices < practicesFor[candidate]);
  return level ? { level, practicesLeft: practicesFor[level] - practices } : null;
}
