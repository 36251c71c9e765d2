// A card of two or three figures side by side.
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/spacing';

import { Card } from './Card';
import { Text } from './Text';

export function StatStrip({ stats }: { stats: readonly { value: string | number; label: string }[] }) {
  return (
    <Card style={styles.strip}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="figure">{value}</Text>
          <Text variant="caption" ink="muted" centred>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg },
  stat: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', alignItems: 'center' },
});
