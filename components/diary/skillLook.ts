import { moduleAccents, type Accent } from '@/constants/colors';
import { findSkill } from '@/content/skills';

/** A used skill's name and colour. An entry from a newer app may hold one that this app does not know. */
export function skillLook(id: string): { label: string; accent: Accent } {
  const skill = findSkill(id);
  return skill
    ? { label: skill.title, accent: moduleAccents[skill.module] }
    : { label: 'A newer skill', accent: 'muted' };
}
