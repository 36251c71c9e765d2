// The skills that entries name.
import type { Day } from '@middlewater/core/days';
import type { DiaryEntry } from '@middlewater/core/records/diary';

import { findSkill } from '@/content/skills';

/** A skill that only a newer app knows goes by its id, which is made of its title's words. */
export const skillTitle = (id: string) => findSkill(id)?.title ?? id.replaceAll('-', ' ');

export interface SkillUse {
  title: string;
  days: Day[];
}

/** Most used first. */
export function skillsUsed(entries: readonly DiaryEntry[]): SkillUse[] {
  return [...new Set(entries.flatMap(({ skillIds }) => skillIds))]
    .map((id) => ({
      title: skillTitle(id),
      days: entries.filter(({ skillIds }) => skillIds.includes(id)).map(({ date }) => date),
    }))
    .sort((a, b) => b.days.length - a.days.length);
}
