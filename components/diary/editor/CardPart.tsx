// One headed part of the diary card.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';

export function CardPart({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Card style={styles.part}>
      <Column gap="xxs">
        <Heading>{title}</Heading>
        {!!hint && (
          <Text variant="small" ink="muted">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ part: { gap: space.sm } });
