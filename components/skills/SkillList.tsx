// Skills as rows, each with its mastery or its lock.
import { masteryOf } from '@middlewater/core/mastery';
import { StyleSheet, View } from 'react-native';

import { useSummary } from '@/components/data/useSummary';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { moduleAccents } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { masteryLabels } from '@/content/mastery';
import type { Skill } from '@/types/skill';

import { useMayPractise } from './useMayPractise';
import { useOpenSkill } from './useOpenSkill';

export function SkillList({ skills }: { skills: readonly Skill[] }) {
  const totals = useSummary()?.skills;
  const mayPractise = useMayPractise();
  const openSkill = useOpenSkill();

  return (
    <RowGroup>
      {skills.map((skill) => (
        <SkillRow
          key={skill.id}
          skill={skill}
          practices={totals?.[skill.id]?.practices ?? 0}
          locked={!mayPractise(skill)}
          onOpen={openSkill}
        />
      ))}
    </RowGroup>
  );
}

interface RowProps {
  skill: Skill;
  practices: number;
  locked: boolean;
  onOpen: (skill: Skill) => void;
}

function SkillRow({ skill, practices, locked, onOpen }: RowProps) {
  const accent = moduleAccents[skill.module];
  return (
    <Row
      icon={skill.icon}
      accent={accent}
      title={skill.title}
      subtitle={skill.summary}
      locked={locked}
      onPress={() => onOpen(skill)}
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
