// The way to a skill that may be locked.
import { router } from 'expo-router';

import { paywallFor } from '@/components/premium/useAccess';
import type { Skill } from '@/types/skill';

import { useMayRead } from './useMayRead';

/** The page keeps the rule by itself. Asking here too spares a screen that would only flash past. */
export function useOpenSkill() {
  const mayRead = useMayRead();
  return (skill: Skill) =>
    router.push(mayRead(skill) ? `/skill/${skill.id}` : paywallFor({ type: 'skill', skill }));
}
