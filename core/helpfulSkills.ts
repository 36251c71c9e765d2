// "What helps me": the skills that a person has rated most helpful.
import { highestRating } from './diaryCard';
import type { Summary } from './summary';

interface HelpfulSkill {
  skillId: string;
  /** The mean rating, from 0 to 5. */
  average: number;
  /** How many practices that rests on. */
  practices: number;
}

const leastHelpfulAverage = 3;

// As if each skill also had two middling ratings, so that one 5 does not outrank twenty 4s.
const standing = ({ average, practices }: HelpfulSkill) =>
  (average * practices + highestRating) / (practices + 2);

/** Those with a mean of 3 or more, the most helpful first. */
export const helpfulSkills = ({ skills }: Pick<Summary, 'skills'>): HelpfulSkill[] =>
  Object.entries(skills)
    .map(([skillId, { practices, helpfulness }]) => ({
      skillId,
      practices,
      average: helpfulness / practices,
    }))
    .filter(({ average }) => average >= leastHelpfulAverage)
    .sort((one, other) => standing(other) - standing(one) || (one.skillId < other.skillId ? -1 : 1));
