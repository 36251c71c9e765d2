// Whether a skill is open to this person.
import { useAccess } from '@/components/premium/useAccess';
import type { Skill } from '@/types/skill';

export function useMayPractise() {
  const { may } = useAccess();
  return (skill: Skill) => may({ type: 'skill', skill });
}
