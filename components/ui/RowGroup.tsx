// One card of rows, with a line between each two.
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/spacing';

import { BelowTheFold } from './BelowTheFold';
import { Card } from './Card';
import { Divider } from './Divider';

const rowsOnAScreen = 7;

export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider style={styles.divider} />}
        {row}
      </Fragment>
    ));
  return (
    <Card style={styles.group}>
      {rows.slice(0, rowsOnAScreen)}
      {rows.length > rowsOnAScreen && <BelowTheFold>{rows.slice(rowsOnAScreen)}</BelowTheFold>}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 0, paddingVertical: space.xs, gap: 0 },
  divider: { marginHorizontal: space.lg },
});
