// One labelled bar. A few of them, stacked, make a bar chart that is its own text equivalent.
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';

interface Props {
  label: string;
  /** The bar's length in words. */
  reading: string;
  /** From 0 to 1. */
  fraction: number;
  accent?: Accent;
}

export function Meter({ label, reading, ...bar }: Props) {
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.words}>
        <Text variant="label">{label}</Text>
        <Text variant="small" ink="muted">
          {reading}
        </Text>
      </View>
      <ProgressBar label={`${label}: ${reading}`} {...bar} />
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
