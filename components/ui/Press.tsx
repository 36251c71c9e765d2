// The base of everything tappable: big enough for a thumb, and it shows that it was pressed.
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/spacing';

export interface PressProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// Pressable answers Space only on a button, and leaves Enter on a link to an anchor, which ours are not.
const missingKeys: Partial<Record<Role, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

export function Press({ style, role = 'button', ...rest }: PressProps) {
  function onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }) {
    if (event.key !== missingKeys[role] || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) rest.onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(role in missingKeys && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
