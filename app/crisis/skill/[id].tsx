import { crisisSkillIds } from '@middlewater/core/crisis';
import { useLocalSearchParams } from 'expo-router';

import { CrisisPracticeScreen } from '@/components/practice/CrisisPracticeScreen';
import { NotFound } from '@/components/shell/NotFound';
import { findSkill } from '@/content/skills';

export default function CrisisSkillRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const skill = crisisSkillIds.includes(id) && findSkill(id);
  return skill ? <CrisisPracticeScreen key={id} skill={skill} /> : <NotFound />;
}
