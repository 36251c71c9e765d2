// The four modules, two by two. With large text they fall into one column.
import { moduleIds } from '@middlewater/core/modules';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useSummary } from '@/components/data/useSummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { moduleAccents } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { modules } from '@/content/modules';
import { moduleProgress } from '@/services/skills/moduleProgress';

export function ModuleGrid() {
  const summary = useSummary();
  return (
    <View style={styles.grid}>
      {moduleIds.map((id) => {
        const { title, icon } = modules[id];
        const accent = moduleAccents[id];
        const progress = moduleProgress(id, summary);
        return (
          <View key={id} style={styles.cell}>
            <Card
              accent={accent}
              aria-label={`${title}, ${progress.label}`}
              onPress={() => router.push(`/module/${id}`)}
              style={styles.module}
            >
              <ProgressRing accent={accent} {...progress}>
                <Icon name={icon} ink={accent} />
              </ProgressRing>
              <View style={styles.title}>
                <Text variant="strong" centred>
                  {/* A word a line, so that a card asks for no more width than its longest word. */}
                  {title.replace(' ', '\n')}
                </Text>
              </View>
              <Text variant="small" ink="muted" centred>
                {progress.label}
              </Text>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: space.md / 2 },
  module: {
    flexGrow: 1,

    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
  title: { flexGrow: 1, justifyContent: 'center', marginTop: space.xs },
});
