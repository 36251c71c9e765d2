// A switch between a few views of the same thing. The chosen one is raised and outlined.
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/spacing';

import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { useColors } from './theme';

interface Props<Value> {
  /** Names the group to a screen reader. */
  label: string;
  /** `spoken` is for a label that is too clipped to be read aloud. */
  options: readonly { value: Value; label: string; spoken?: string; locked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label: name, options, value: chosen, onChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={name} style={[styles.track, { backgroundColor: colors.inset }]}>
      {options.map(({ value, label, spoken = label, locked }) => (
        <Press
          key={label}
          role="radio"
          aria-checked={value === chosen}
          aria-label={locked ? `${spoken}, locked` : spoken}
          onPress={() => onChange(value)}
          style={[
            styles.segment,
            value === chosen && { backgroundColor: colors.card, borderColor: colors.outline },
          ]}
        >
          {locked && <Icon name="lock-closed" size={12} />}
          <Text
            variant="label"
            ink={value === chosen ? 'text' : 'muted'}
            maxFontSizeMultiplier={options.length > 2 ? 1.3 : 2}
          >
            {label}
          </Text>
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
