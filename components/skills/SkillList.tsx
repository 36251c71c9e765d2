// Skills as rows, each with its mastery or its lock.
import { masteryOf } from '@middlewater/core/mastery';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useSummary } from '@/components/data/useSummary';
import { paywallFor } from '@/components/premium/useAccess';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { moduleAccents } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { masteryLabels } from '@/content/mastery';
import type { Skill } from '@/types/skill';

import { useMayPractise } from './useMayPractise';

export function SkillList({ skills }: { skills: readonly Skill[] }) {
  const totals = useSummary()?.skills;
  const mayPractise = useMayPractise();

  return (
    <RowGroup>
      {skills.map((skill) => (
        <SkillRow
          key={skill.id}
          skill={skill}
          practices={totals?.[skill.id]?.practices ?? 0}
          locked={!mayPractise(skill)}
        />
      ))}
    </RowGroup>
  );
}

interface RowProps {
  skill: Skill;
  practices: number;
  locked: boolean;
}

function SkillRow({ skill, practices, locked }: RowProps) {
  const accent = moduleAccents[skill.module];
  // After premium lapses, a person's own practices are still theirs to read.
  const opens = !locked || practices > 0;
  return (
    <Row
      icon={skill.icon}
      accent={accent}
      title={skill.title}
      subtitle={skill.summary}
      locked={locked}
      onPress={() => router.push(opens ? `/skill/${skill.id}` : paywallFor({ type: 'skill', skill }))}
    >
      {practices > 0 && (
        <View style={styles.mastery}>
          <Badge label={masteryLabels[masteryOf(practices)]} accent={accent} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ mastery: { marginTop: space.xs } });
