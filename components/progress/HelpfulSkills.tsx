// What helps me: the skills that this person rated highest, and how many practices that rests on.
import { helpfulSkills } from '@middlewater/core/helpfulSkills';
import { router } from 'expo-router';

import { useSummary } from '@/components/data/useSummary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { findSkill } from '@/content/skills';
import { counted } from '@/services/wording';

import { SkillLink } from './SkillLink';

const mostShown = 5;

export function HelpfulSkills() {
  const summary = useSummary();
  if (!summary) return null;
  const best = helpfulSkills(summary)
    .filter(({ skillId }) => findSkill(skillId))
    .slice(0, mostShown);
  return (
    <Section title="What helps me" hint="By your own ratings, after practising.">
      {best.length > 0 ? (
        <RowGroup>
          {best.map(({ skillId, average, practices }) => (
            <SkillLink
              key={skillId}
              skillId={skillId}
              subtitle={`${average.toFixed(1)} of 5, from ${counted(practices, 'practice')}`}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="heart-outline"
          title="Still finding out"
          message="Skills that you rate 3 or more after a practice gather here."
        >
          <Button look="soft" label="Find a skill" onPress={() => router.navigate('/skills')} />
        </EmptyState>
      )}
    </Section>
  );
}
