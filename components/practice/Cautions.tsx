// A skill's safety notes.
import { Notice } from '@/components/ui/Notice';
import { cautions } from '@/content/skills/cautions';
import type { Skill } from '@/types/skill';

export function Cautions({ skill }: { skill: Pick<Skill, 'cautions'> }) {
  return skill.cautions.map((caution) => (
    <Notice key={caution} icon="shield-checkmark-outline" message={cautions[caution]} />
  ));
}
