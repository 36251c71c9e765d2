// Choices that wrap onto as many lines as they need. A tick, as well as the colour, marks the chosen.
import { StyleSheet } from 'react-native';

import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Inline } from './Layout';
import { Press } from './Press';
import { Text } from './Text';
import { useColors } from './theme';

interface ChipProps {
  label: string;
  chosen?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  accent?: Accent;
  locked?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  chosen = false,
  role = 'checkbox',
  icon,
  accent = 'green',
  locked,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const ink = chosen ? 'onAccent' : 'text';
  const restingIcon = locked ? 'lock-closed' : icon;
  const shownIcon = chosen ? 'checkmark' : restingIcon;
  return (
    <Press
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-label={locked ? `${label}, locked` : undefined}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: chosen ? colors[accent] : colors.inset }]}
    >
      {shownIcon && <Icon name={shownIcon} ink={chosen ? ink : 'muted'} size={16} />}
      <Text variant="label" ink={ink}>
        {label}
      </Text>
    </Press>
  );
}

interface ChoiceProps<Value> extends Pick<ChipProps, 'label' | 'accent'> {
  options: readonly ({ value: Value } & Pick<ChipProps, 'label' | 'icon' | 'accent' | 'locked'>)[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Pick one. The label names the group to a screen reader. */
export function Choice<Value>({ label, accent, options, value: chosen, onChange }: ChoiceProps<Value>) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          role="radio"
          accent={accent}
          chosen={value === chosen}
          onPress={() => onChange(value)}
          {...option}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
