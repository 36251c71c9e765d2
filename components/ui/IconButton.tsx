// A round button with an icon alone. Its label is what a screen reader says.
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { useColors } from './theme';

interface Props extends Omit<PressProps, 'children'> {
  icon: IconName;
  label: string;
  filled?: boolean;
}

export function IconButton({ icon, label, filled, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <Press
      aria-label={label}
      style={[styles.button, filled && { backgroundColor: colors.green }, style]}
      {...rest}
    >
      <Icon name={icon} ink={filled ? 'onAccent' : 'text'} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
