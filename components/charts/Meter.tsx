// One labelled bar. A few of them, stacked, make a bar chart that is its own text equivalent.
import { StyleSheet } from 'react-native';

import { Column, Inline } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { Accent } from '@/constants/colors';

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
      <Inline wrap spread aria-hidden style={styles.words}>
        <Text variant="label">{label}</Text>
        <Text variant="small" ink="muted">
          {reading}
        </Text>
      </Inline>
      <ProgressBar label={`${label}: ${reading}`} {...bar} />
    </Column>
  );
}

const styles = StyleSheet.create({ words: { rowGap: 0 } });
