// The white rounded card. With `onPress` the whole of it is one button, so it must hold no other.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Accent } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';

import { Press } from './Press';
import { useColors } from './theme';

interface Props {
  children: ReactNode;
  /** Colours the top edge. */
  accent?: Accent;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ accent, style, ...rest }: Props) {
  const colors = useColors();
  const Surface = rest.onPress ? Press : View;
  return (
    <Surface
      style={[
        styles.card,
        { backgroundColor: colors.card, boxShadow: colors.shadow },
        accent && { borderTopWidth: size.accentEdge, borderTopColor: colors[accent] },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.xl, gap: space.md },
});
