// How many stones a module's cairn on Home has.
import { masteryLevels, masteryOf } from './mastery';

// The first stones come quickly, so that a module's two free skills are enough to see it grow.
const levelsForStone = [0, 1, 2, 4, 8, 16, 32];

/** `practices` holds a count for each of the module's skills. Every mastery level reached counts once. */
export function stonesFor(practices: readonly number[]) {
  const levels = practices.reduce((sum, count) => sum + masteryLevels.indexOf(masteryOf(count)), 0);
  return levelsForStone.filter((needed) => levels >= needed).length;
}
