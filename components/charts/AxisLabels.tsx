// The words along a chart's axes. They are real text, so they grow with the phone's setting, as far as they fit.
import { countDays, type DayRange } from '@middlewater/core/days';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { dayTicks } from './axes';
import { frame } from './shapes';

const slot = { width: 64, height: 24 };

function Label({ children }: { children: string }) {
  return (
    <Text variant="caption" ink="muted" maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}

export function ValueLabels({ ticks }: { ticks: readonly string[] }) {
  return (
    <View aria-hidden style={styles.values}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.value}>
          <Label>{tick}</Label>
        </View>
      ))}
    </View>
  );
}

export function DayLabels({ from, to }: DayRange) {
  const days = countDays({ from, to });
  return (
    <View aria-hidden style={styles.days}>
      {dayTicks({ from, to }).map(({ place, label }) => (
        <View key={place} style={[styles.day, { left: `${((place + 0.5) / days) * 100}%` }]}>
          <Label>{label}</Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    height: frame.bottom - frame.top + slot.height,
    marginTop: frame.top - slot.height / 2,
  },
  value: { height: slot.height, alignItems: 'flex-end', justifyContent: 'center' },
  days: { height: slot.height, pointerEvents: 'none' },
  day: { position: 'absolute', width: slot.width, marginLeft: -slot.width / 2, alignItems: 'center' },
});
