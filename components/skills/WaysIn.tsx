// The quickest ways into a skill: carrying on with an unfinished one, or starting from a need.
import { router } from 'expo-router';

import { useDrafts } from '@/components/practice/useDrafts';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { moduleAccents } from '@/constants/colors';
import { findSkill } from '@/content/skills';
import { describePlace } from '@/services/practice/draft';

import { useMayPractise } from './useMayPractise';
import { useOpenSkill } from './useOpenSkill';

/** Older ones still wait on their own skill's page. */
const mostUnfinished = 2;

export function WaysIn() {
  const mayPractise = useMayPractise();
  const openSkill = useOpenSkill();
  const unfinished = [...useDrafts('practices').underWay].flatMap(([id, draft], index) => {
    const skill = findSkill(id);
    return skill && index < mostUnfinished ? { skill, draft } : [];
  });
  return (
    <RowGroup>
      <Row
        icon="compass-outline"
        title="What do I need right now?"
        subtitle="Start from how things are."
        onPress={() => router.push('/need')}
      />
      {unfinished.map(({ skill, draft }) => (
        <Row
          key={skill.id}
          icon="play-outline"
          accent={moduleAccents[skill.module]}
          title={`Continue ${skill.title}`}
          subtitle={describePlace(draft, skill.steps)}
          locked={!mayPractise(skill)}
          onPress={() => (mayPractise(skill) ? router.push(`/practice/${skill.id}`) : openSkill(skill))}
        />
      ))}
    </RowGroup>
  );
}
