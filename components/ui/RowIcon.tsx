// A row's icon. With very large text on a narrow phone, it gives its room to the words.
import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconTile } from './IconTile';

const leastScaledWidth = 180;

export function RowIcon(tile: ComponentProps<typeof IconTile>) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= leastScaledWidth && <IconTile {...tile} />;
}
