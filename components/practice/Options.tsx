// A step's options. Many are whole sentences, so they are rows, which also keep still under the thumb when ticked.
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { withChoice } from '@/services/practice/draft';
import type { Step } from '@/types/skill';

interface Props {
  step: Extract<Step, { kind: 'choose' }>;
  accent: Accent;
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
}

const pickAny = {
  hint: 'Pick any, or none',
  group: 'group',
  role: 'checkbox',
  on: 'checkbox',
  off: 'square-outline',
} as const;
const pickOne = {
  hint: 'Pick one, or none',
  group: 'radiogroup',
  role: 'radio',
  on: 'checkmark-circle',
  off: 'ellipse-outline',
} as const;
const longestInHalfARow = 13;

export function Options({ step, accent, chosen, onChange }: Props) {
  const colors = useColors();
  const { hint, group, role, on, off } = step.multiple ? pickAny : pickOne;
  const inPairs = step.options.every((option) => option.length <= longestInHalfARow);
  return (
    <Column gap="sm">
      <Text variant="label" ink="muted">
        {hint}
      </Text>
      <View role={group} aria-label={step.title} style={styles.grid}>
        {step.options.map((option) => {
          const isChosen = chosen.includes(option);
          return (
            <View key={option} style={[styles.cell, inPairs && styles.half]}>
              <Press
                role={role}
                aria-checked={isChosen}
                onPress={() => onChange(withChoice(step, chosen, option))}
                style={[
                  styles.option,

                  isChosen
                    ? { backgroundColor: colors.wash[accent], borderColor: colors[accent] }
                    : { backgroundColor: colors.card, borderColor: colors.card },
                ]}
              >
                <Icon name={isChosen ? on : off} ink={isChosen ? accent : 'muted'} size={22} />
                <Text>{option}</Text>
              </Press>
            </View>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexGrow: 1, minWidth: '100%', maxWidth: '100%', padding: space.xs },
  half: { minWidth: '50%' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
