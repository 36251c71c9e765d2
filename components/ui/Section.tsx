// A heading, an optional soft line, and what they introduce.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/spacing';

import { Heading } from './Heading';
import { Column } from './Layout';
import { Text } from './Text';

export function SectionHeading({ title, hint }: { title: string; hint?: string }) {
  return (
    <Column gap="xxs">
      <Heading>{title}</Heading>
      {!!hint && (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function Section({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Column style={styles.section}>
      <SectionHeading title={title} hint={hint} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
