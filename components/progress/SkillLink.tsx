// A row that opens a skill, or the Paywall if it is locked.
import { router } from 'expo-router';

import { paywallFor } from '@/components/premium/useAccess';
import { useMayPractise } from '@/components/skills/useMayPractise';
import { useMayRead } from '@/components/skills/useMayRead';
import { Row } from '@/components/ui/Row';
import { moduleAccents } from '@/constants/colors';
import { findSkill } from '@/content/skills';

export function SkillLink({ skillId, subtitle }: { skillId: string; subtitle: string }) {
  const mayPractise = useMayPractise();
  const mayRead = useMayRead();
  const skill = findSkill(skillId);
  if (!skill) return null;
  return (
    <Row
      icon={skill.icon}
      accent={moduleAccents[skill.module]}
      title={skill.title}
      subtitle={subtitle}
      locked={!mayPractise(skill)}
      onPress={() =>
        router.push(mayRead(skill) ? `/skill/${skill.id}` : paywallFor({ type: 'skill', skill }))
      }
    />
  );
}
