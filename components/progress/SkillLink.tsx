// A row that opens a skill, or the Paywall if it is locked.
import { router } from 'expo-router';

import { useAccess } from '@/components/premium/useAccess';
import { Row } from '@/components/ui/Row';
import { moduleAccents } from '@/constants/colors';
import { findSkill } from '@/content/skills';

export function SkillLink({ skillId, subtitle }: { skillId: string; subtitle: string }) {
  const { may, ifAllowed } = useAccess();
  const skill = findSkill(skillId);
  if (!skill) return null;
  const feature = { type: 'skill', skill } as const;
  return (
    <Row
      icon={skill.icon}
      accent={moduleAccents[skill.module]}
      title={skill.title}
      subtitle={subtitle}
      locked={!may(feature)}
      onPress={() => ifAllowed(feature, () => router.push(`/skill/${skill.id}`))}
    />
  );
}
