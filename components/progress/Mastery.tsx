// Mastery by module: how many of its skills stand at each level.
import { masteryLevels, masteryOf } from '@middlewater/core/mastery';
import { moduleIds, type ModuleId } from '@middlewater/core/modules';
import type { Summary } from '@middlewater/core/summary';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useSummary } from '@/components/data/useSummary';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useColors } from '@/components/ui/theme';
import { moduleAccents } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { modules } from '@/content/modules';
import { skillsIn } from '@/content/skills';

export function Mastery() {
  const practised = useSummary()?.skills;
  if (!practised) return null;
  return (
    <Section title="Mastery by module" hint="The stronger the colour, the more you have practised.">
      <RowGroup>
        {moduleIds.map((module) => (
          <ModuleRow key={module} module={module} practised={practised} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ModuleRow({ module, practised }: { module: ModuleId; practised: Summary['skills'] }) {
  const colors = useColors();
  const accent = moduleAccents[module];
  const reached = skillsIn(module).map(({ id }) => masteryOf(practised[id]?.practices ?? 0));
  const levels = masteryLevels
    .map((level, rank) => ({
      level,
      opacity: rank / (masteryLevels.length - 1),
      count: reached.filter((one) => one === level).length,
    }))
    .filter(({ count }) => count > 0)
    .reverse();
  return (
    <Row
      title={modules[module].title}
      subtitle={levels.map(({ level, count }) => `${count}\u00a0${level}`).join(', ')}
      onPress={() => router.push(`/module/${module}`)}
    >
      <View style={[styles.bar, { backgroundColor: colors.inset }]}>
        {levels.map(({ level, opacity, count }) => (
          <View key={level} style={{ flex: count, opacity, backgroundColor: colors[accent] }} />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 10,
    marginVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
