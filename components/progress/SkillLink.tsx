// A row that opens a skill, or the Paywall if it is locked.
import { useMayPractise } from '@/components/skills/useMayPractise';
import { useOpenSkill } from '@/components/skills/useOpenSkill';
import { Row } from '@/components/ui/Row';
import { moduleAccents } from '@/constants/colors';
import { findSkill } from '@/content/skills';

export function SkillLink({ skillId, subtitle }: { skillId: string; subtitle: string }) {
  const mayPractise = useMayPractise();
  const openSkill = useOpenSkill();
  const skill = findSkill(skillId);
  if (!skill) return null;
  return (
    <Row
      icon={skill.icon}
      accent={moduleAccents[skill.module]}
      title={skill.title}
      subtitle={subtitle}
      locked={!mayPractise(skill)}
      onPress={() => openSkill(skill)}
    />
  );
}
