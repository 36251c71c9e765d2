// One card of rows, with a line between each two.
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/spacing';

import { Card } from './Card';
import { Divider } from './Divider';

export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 0, paddingVertical: space.xs, gap: 0 },
  divider: { marginHorizontal: space.lg },
});
