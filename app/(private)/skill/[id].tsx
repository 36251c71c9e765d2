import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/shell/NotFound';
import { SkillScreen } from '@/components/skills/SkillScreen';
import { findSkill } from '@/content/skills';

export default function SkillRoute() {
  const skill = findSkill(useLocalSearchParams<{ id: string }>().id);
  return skill ? <SkillScreen key={skill.id} skill={skill} /> : <NotFound />;
}
