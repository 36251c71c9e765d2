// The nine crisis skills. Their order never changes, so that a thumb can learn where each one is.
import { crisisSkillIds } from '@middlewater/core/crisis';
import { helpfulSkills } from '@middlewater/core/helpfulSkills';

import { useSummary } from '@/components/data/useSummary';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { crisisSkillCues } from '@/content/crisisSkillCues';
import { findSkill } from '@/content/skills';

const crisisSkills = crisisSkillIds.flatMap((id) => findSkill(id) ?? []);

export function CrisisSkills({ onOpen }: { onOpen: (id: string) => void }) {
  const summary = useSummary();
  const helped = summary ? helpfulSkills(summary).map(({ skillId }) => skillId) : [];
  return (
    <Section title="Get through the next few minutes" hint="If it's hard to choose, take the first.">
      <RowGroup>
        {crisisSkills.map(({ id, title, icon }) => (
          <Row
            key={id}
            icon={icon}
            accent="blue"
            title={title}
            subtitle={crisisSkillCues[id]}
            onPress={() => onOpen(id)}
          >
            {helped.includes(id) && <Badge label="Has helped you" icon="heart" accent="green" />}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
