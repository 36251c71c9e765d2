// The whole curriculum, module by module.
import { moduleIds, type ModuleId } from '@middlewater/core/modules';

import type { Skill, SkillText } from '@/types/skill';

import { distressSkills } from './distress';
import { emotionSkills } from './emotion';
import { interpersonalSkills } from './interpersonal';
import { mindfulnessSkills } from './mindfulness';

const texts: Record<ModuleId, SkillText[]> = {
  mindfulness: mindfulnessSkills,
  distress: distressSkills,
  emotion: emotionSkills,
  interpersonal: interpersonalSkills,
};

export const skills: Skill[] = moduleIds.flatMap((module) =>
  texts[module].map((text, index) => ({ ...text, module, order: index + 1 })),
);

const byId = new Map(skills.map((skill) => [skill.id, skill]));

/** Undefined for a skill that only a newer app knows. */
export const findSkill = (id: string) => byId.get(id);

export const findSkills = (ids: readonly string[]) => ids.flatMap((id) => findSkill(id) ?? []);

export const skillsIn = (module: ModuleId) => skills.filter((skill) => skill.module === module);
