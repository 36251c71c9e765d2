// Home's suggested skill. It follows the latest diary card, and what has helped before.
import { dayNumber, type Day } from './days';
import { helpfulSkills } from './helpfulSkills';
import type { DiaryEntry } from './records/diary';
import type { Summary } from './summary';

const hardEmotions = ['sadness', 'anxiety', 'anger', 'shame'] as const;
export type Theme = 'urge' | (typeof hardEmotions)[number] | 'everyday';

export interface Suggestion {
  skillId: string;
  reason: 'cardAndHelped' | 'card' | 'helped' | 'untried' | 'revisit';
}

/** An older card says little about today. */
export const daysACardCounts = 3;
const strong = 3;

type Card = Pick<DiaryEntry, 'emotions' | 'urges' | 'own'>;

export function themeOf({ emotions, urges, own = {} }: Card): Theme {
  const hasUrge =
    Object.values(urges).some((urge) => urge.acted || (urge.level ?? 0) >= strong) ||
    Object.values(own).some((answer) => answer.acted);
  if (hasUrge) return 'urge';
  const peak = Math.max(strong, ...hardEmotions.map((emotion) => emotions[emotion] ?? 0));
  return hardEmotions.find((emotion) => emotions[emotion] === peak) ?? 'everyday';
}

interface Grounds extends Pick<Summary, 'skills'> {
  today: Day;
  card: Card | undefined;
  /** The skills that suit a theme and that this person may open. */
  skillsFor(theme: Theme): readonly string[];
}

export function suggestSkill({ today, card, skills, skillsFor }: Grounds): Suggestion | undefined {
  const theme = card ? themeOf(card) : 'everyday';
  const suited = skillsFor(theme);
  const hasNotHelped = (id: string) => !!skills[id] && skills[id].helpfulness < 2 * skills[id].practices;
  const pool = suited.every(hasNotHelped) ? suited : suited.filter((id) => !hasNotHelped(id));
  const helped = helpfulSkills({ skills })
    .map(({ skillId }) => skillId)
    .filter((id) => pool.includes(id));

  // A hard day gets what is known to help. Other days take turns, for variety.
  if (theme !== 'everyday' && helped[0]) return { skillId: helped[0], reason: 'cardAndHelped' };
  const skillId = pool[dayNumber(today) % pool.length];
  if (!skillId) return undefined;
  if (theme !== 'everyday') return { skillId, reason: 'card' };
  if (helped.includes(skillId)) return { skillId, reason: 'helped' };
  return { skillId, reason: skills[skillId] ? 'revisit' : 'untried' };
}
