import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/spacing';

import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';

export function Loading({ label }: { label: string }) {
  return (
    <Column centred aria-busy style={styles.loading}>
      <ActivityIndicator color={useColors().green} aria-hidden />
      <Text variant="small" ink="muted" centred>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.xxl } });
