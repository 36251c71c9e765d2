// Columns and rows with a gap from the tokens.
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, type Space } from '@/constants/spacing';

interface Props extends ViewProps {
  gap?: Space;
  centred?: boolean;
  /** Takes the rest of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', centred, fill, style, ...rest }: Props) {
  return <View style={[gaps[gap], centred && styles.across, fill && styles.fill, style]} {...rest} />;
}

interface InlineProps extends Props {
  /** Lets children drop to the next line, which large text needs. */
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Inline({ gap = 'sm', centred, wrap, spread, style, ...rest }: InlineProps) {
  return (
    <Column
      gap={gap}
      style={[styles.inline, centred && styles.along, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  across: { alignItems: 'center' },
  along: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
});
