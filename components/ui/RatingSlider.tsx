// A 0–5 slider that takes a tap, a drag, the keyboard or a screen reader's swipe. Untouched, it is not rated.
import { highestRating } from '@middlewater/core/diaryCard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/components/shell/ServicesContext';
import type { Accent } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';

import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { useColors } from './theme';

const stops = Array.from({ length: highestRating + 1 }, (_, stop) => stop);
const strengthWords = ['None', 'Slight', 'Mild', 'Moderate', 'Strong', 'Extreme'];
const steps: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};
const actions = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number | undefined;
  onChange: (value: number) => void;
  /** Offers a way back to "not rated". */
  onClear?: () => void;
  accent?: Accent;
  /** A word for each stop. */
  words?: readonly string[];
}

export function RatingSlider({
  label,
  value,
  onChange,
  onClear,
  accent = 'green',
  words = strengthWords,
}: Props) {
  const colors = useColors();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const rated = value !== undefined;
  const word = rated ? words[value] : 'Not rated';

  function rate(wanted: number) {
    const next = Math.max(0, Math.min(highestRating, wanted));
    if (next === value) return;
    haptics.tick();
    onChange(next);
  }
  function obey(command: string) {
    const step = steps[command];
    if (step) rate((value ?? -1) + step);
    else if (/^[0-5]$/.test(command)) rate(Number(command));
  }
  function follow({ x }: { x: number }) {
    if (width > 0) rate(Math.floor((x / width) * stops.length));
  }
  // Only a tap or a sideways drag counts, so scrolling past a slider never rates it.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .failOffsetY([-12, 12])
      .onStart(follow)
      .onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(10).maxDuration(5000).onStart(follow),
  );
  const keyboard = { onKeyDown: (event: { nativeEvent: { key: string } }) => obey(event.nativeEvent.key) };
  const reading = (
    <Text variant={rated ? 'label' : 'small'} ink={rated ? accent : 'muted'} aria-hidden>
      {word}
    </Text>
  );

  return (
    <View>
      <View style={styles.header}>
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
        {rated && onClear ? (
          <Press aria-label={`Clear ${label}`} onPress={onClear} style={styles.clear}>
            {reading}
            <Icon name="close-circle-outline" size={18} />
          </Press>
        ) : (
          reading
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={highestRating}
          aria-valuenow={value ?? 0}
          aria-valuetext={rated ? `${value}, ${word}` : word}
          accessibilityActions={actions}
          onAccessibilityAction={(event) => obey(event.nativeEvent.actionName)}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[styles.track, { backgroundColor: rated ? colors.wash[accent] : colors.inset }]}
          {...keyboard}
        >
          {stops.map((stop) => (
            <View key={stop} style={[styles.stop, stop === value && { backgroundColor: colors[accent] }]}>
              <Text variant="strong" ink={stop === value ? 'onAccent' : 'muted'}>
                {stop}
              </Text>
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: size.touch,
  },
  clear: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { flexDirection: 'row', minHeight: size.touch, borderRadius: radius.round },
  stop: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
