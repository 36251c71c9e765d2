// One headed part of the diary card.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/Section';
import { space } from '@/constants/spacing';

export function CardPart({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Card style={styles.part}>
      <SectionHeading title={title} hint={hint} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ part: { gap: space.sm } });
