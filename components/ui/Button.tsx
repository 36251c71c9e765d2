// A button. One filled button a screen is its main action; the rest are soft or quiet.
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Accent } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';
import { useColors } from './theme';

export interface ButtonProps extends Omit<PressProps, 'children'> {
  label: string;
  look?: 'filled' | 'soft' | 'quiet';
  accent?: Accent;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  look = 'filled',
  accent = 'green',
  icon,
  busy,
  grow,
  style,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  const ink = look === 'filled' ? 'onAccent' : accent;
  const backgroundColor = { filled: colors[accent], soft: colors.wash[accent], quiet: undefined }[look];
  return (
    <Press
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : rest.onPress}
      style={[
        styles.button,
        look !== 'quiet' && styles.solid,
        grow && styles.grow,
        { backgroundColor },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} ink={ink} size={20} />
      )}
      <Text variant="strong" ink={ink} centred>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    maxWidth: '100%',
    borderRadius: radius.control,
  },
  solid: { minHeight: size.button, paddingHorizontal: space.lg },
  grow: { flexGrow: 1 },
});
