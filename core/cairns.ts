// How many stones a module's cairn on Home has.
import { masteryLevels, masteryOf } from './mastery';
import { moduleIds, type ModuleId } from './modules';
import type { Summary } from './summary';

// The first stones come quickly, so that a module's two free skills are enough to see it grow.
const levelsForStone = [0, 1, 2, 4, 8, 16, 32];

export const mostStones = levelsForStone.length;

type Cairns = Record<ModuleId, number>;

/** `practices` holds a count for each of the module's skills. Every mastery level reached counts once. */
export function stonesFor(practices: readonly number[]) {
  const levels = practices.reduce((sum, count) => sum + masteryLevels.indexOf(masteryOf(count)), 0);
  return levelsForStone.filter((needed) => levels >= needed).length;
}

/** Each is as tall as mastery makes it, and never lower than the height that was `kept`. */
export function cairnsOf(
  summary: Summary | null,
  skills: readonly { id: string; module: ModuleId }[],
  kept?: Cairns,
) {
  const practicesOf = ({ id }: { id: string }) => summary?.skills[id]?.practices ?? 0;
  const heights = moduleIds.map((module) => {
    const earned = stonesFor(skills.filter((skill) => skill.module === module).map(practicesOf));
    return [module, Math.max(earned, kept?.[module] ?? 0)];
  });
  return Object.fromEntries(heights) as Cairns;
}
