// What there is to know of a skill before practising it: when to use it, an example, and its steps.
import { StyleSheet, View } from 'react-native';

import { Cautions } from '@/components/practice/Cautions';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { moduleAccents } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import type { Skill } from '@/types/skill';

export function SkillGuide({ skill }: { skill: Skill }) {
  const accent = moduleAccents[skill.module];
  const backgroundColor = useColors().wash[accent];
  return (
    <>
      <Card accent={accent}>
        <Column gap="xs">
          <Heading>When to use it</Heading>
          <Text>{skill.whenToUse}</Text>
        </Column>
        <Divider />
        <Column gap="xs">
          <Text variant="label" ink={accent}>
            For example
          </Text>
          <Text ink="muted">{skill.example}</Text>
        </Column>
      </Card>
      <Section title="The steps">
        <Cautions skill={skill} />
        <Card>
          <Column role="list" gap="lg">
            {skill.steps.map(({ title, text }, index) => (
              <View key={title} role="listitem" style={styles.step}>
                <View style={[styles.number, { backgroundColor }]}>
                  <Text variant="label" ink={accent} maxFontSizeMultiplier={1.3}>
                    {index + 1}
                  </Text>
                </View>
                <Column fill gap="xxs">
                  <Text variant="strong">{title}</Text>
                  <Text variant="small" ink="muted">
                    {text}
                  </Text>
                </Column>
              </View>
            ))}
          </Column>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
