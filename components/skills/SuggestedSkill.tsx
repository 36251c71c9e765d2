// Home's suggested skill, with a reason that gives nothing away to an onlooker. It is never a locked one.
import { lastDays } from '@middlewater/core/days';
import { daysACardCounts, suggestSkill } from '@middlewater/core/suggestion';
import { router } from 'expo-router';

import { useRecords } from '@/components/data/useRecords';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { moduleAccents } from '@/constants/colors';
import { findSkill, findSkills } from '@/content/skills';
import { suggestible, suggestionReasons } from '@/content/suggestions';

import { useMayPractise } from './useMayPractise';

export function SuggestedSkill() {
  const today = useToday();
  const summary = useSummary();
  const card = useRecords('diary', lastDays(daysACardCounts, today)).at(-1)?.data;
  const mayPractise = useMayPractise();
  if (!summary) return null;

  const suggestion = suggestSkill({
    today,
    card,
    skills: summary.skills,
    skillsFor: (theme) =>
      findSkills(suggestible[theme])
        .filter(mayPractise)
        .map(({ id }) => id),
  });
  const skill = suggestion && findSkill(suggestion.skillId);
  if (!skill) return null;
  return (
    <RowGroup>
      <Row
        icon={skill.icon}
        accent={moduleAccents[skill.module]}
        title={skill.title}
        subtitle={suggestionReasons[suggestion.reason]}
        onPress={() => router.push(`/skill/${skill.id}`)}
      />
    </RowGroup>
  );
}
