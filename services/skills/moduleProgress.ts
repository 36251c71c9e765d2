// How far through a module a person is: the share of its skills that they have practised at least once.
import type { ModuleId } from '@middlewater/core/modules';
import type { Summary } from '@middlewater/core/summary';

import { skillsIn } from '@/content/skills';

export function moduleProgress(module: ModuleId, summary: Summary | null) {
  const all = skillsIn(module);
  const tried = all.filter(({ id }) => summary?.skills[id]).length;
  return { fraction: tried / all.length, label: `${tried} of ${all.length} tried` };
}
