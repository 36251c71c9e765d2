import { useLocalSearchParams } from 'expo-router';

import { PracticeScreen } from '@/components/practice/PracticeScreen';
import { NotFound } from '@/components/shell/NotFound';
import { findSkill } from '@/content/skills';

export default function PracticeRoute() {
  const skill = findSkill(useLocalSearchParams<{ id: string }>().id);
  return skill ? <PracticeScreen key={skill.id} skill={skill} /> : <NotFound />;
}
