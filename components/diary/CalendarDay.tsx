// One day of a month's grid.
import type { Day } from '@middlewater/core/days';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { formatDay } from '@/services/wording';
import type { IconName } from '@/types/icon';

export interface DayLook {
  /** Soft for a day that holds something or lies in a range, filled for a chosen one. */
  fill?: 'soft' | 'filled';
  /** A small sign at its corner. */
  mark?: IconName;
  /** What the fill and the mark mean, for a screen reader. */
  meaning?: string;
  disabled?: boolean;
}

interface Props extends DayLook {
  day: Day;
  isToday: boolean;
  onPress: (day: Day) => void;
}

const inks = { soft: 'green', filled: 'onAccent' } as const;

export function CalendarDay({ day, isToday, fill, mark, meaning, disabled, onPress }: Props) {
  const colors = useColors();
  return (
    <Press
      aria-label={[formatDay(day, 'full'), isToday && 'today', meaning].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          fill && { backgroundColor: fill === 'soft' ? colors.wash.green : colors.green },
          isToday && { borderWidth: 2, borderColor: colors.green },
        ]}
      >
        <Text variant={fill ? 'strong' : 'body'} ink={fill ? inks[fill] : 'text'} maxFontSizeMultiplier={1.4}>
          {Number(day.slice(8))}
        </Text>
        {mark && (
          <View style={[styles.mark, { backgroundColor: colors.card }]}>
            <Icon name={mark} ink="clay" size={14} />
          </View>
        )}
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  mark: { position: 'absolute', top: -space.xs, right: -space.xs, padding: 1, borderRadius: radius.round },
});
