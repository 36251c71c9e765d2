// A switch that lines up with the rows of a RowGroup, with room beneath for what it reveals.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { RowIcon } from '@/components/ui/RowIcon';
import { Toggle } from '@/components/ui/Toggle';
import { space } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

interface Props extends ComponentProps<typeof Toggle> {
  icon: IconName;
  problem?: string;
  children?: ReactNode;
}

export function SwitchRow({ icon, problem, children, ...toggle }: Props) {
  return (
    <Column style={styles.row}>
      <Inline gap="md">
        <RowIcon name={icon} />
        <Column fill>
          <Toggle {...toggle} />
        </Column>
      </Inline>
      {children}
      <Problem message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md, paddingHorizontal: space.lg } });
