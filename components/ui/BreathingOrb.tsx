// An orb that swells and settles with a breath. Its owner keeps the time; the words under it say the same as the motion.
import { breathAt, type BreathPace, type BreathPhase } from '@middlewater/core/breathing';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Accent } from '@/constants/colors';
import { radius } from '@/constants/spacing';

import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** How full the lungs are as each phase starts and ends. */
const phases: Record<BreathPhase, { words: string; from: number; to: number }> = {
  in: { words: 'Breathe in', from: 0, to: 1 },
  hold: { words: 'Hold', from: 1, to: 1 },
  out: { words: 'Breathe out', from: 1, to: 0 },
  rest: { words: 'Rest', from: 0, to: 0 },
};
const ripples = [
  { r: 50, opacity: 0.18 },
  { r: 41, opacity: 0.3 },
  { r: 31, opacity: 0.75 },
];
const emptyScale = 0.55;

interface Props {
  pace: BreathPace;
  /** Seconds of breathing so far. Update it at least once a second; the orb moves smoothly in between. */
  elapsedSeconds: number;
  running: boolean;
  accent?: Accent;
  diameter?: number;
}

export function BreathingOrb({ pace, elapsedSeconds, running, accent = 'blue', diameter = 200 }: Props) {
  const colors = useColors();
  const keepsStill = useReducedMotion();
  const { phase, seconds, progress } = breathAt(pace, elapsedSeconds);
  const { words, from, to } = phases[phase];
  const secondsLeft = seconds * (1 - progress);
  const fullnessNow = from + (to - from) * progress;
  const fullness = useSharedValue(fullnessNow);
  useAnnouncement(running ? words : null);

  useEffect(() => {
    if (keepsStill) return;
    // A timing towards the same value would keep the last one's start, and so finish early.
    cancelAnimation(fullness);
    fullness.set(
      running
        ? withTiming(to, { duration: secondsLeft * 1000, easing: Easing.linear })
        : withTiming(fullnessNow),
    );
  }, [fullness, keepsStill, running, to, secondsLeft, fullnessNow]);

  const swell = useAnimatedStyle(() => {
    // Eased here and not in the timing, so that a breath joined half way keeps its curve.
    const eased = keepsStill ? 0.5 : (1 - Math.cos(Math.PI * fullness.get())) / 2;
    return { transform: [{ scale: emptyScale + (1 - emptyScale) * eased }] };
  });

  const waiting = elapsedSeconds > 0 ? 'Breathe as you like' : 'Ready when you are';
  return (
    <Column centred gap="sm">
      <View aria-hidden style={[styles.pool, { backgroundColor: colors.wash[accent] }]}>
        <Animated.View style={swell}>
          <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
            {ripples.map((ripple) => (
              <Circle key={ripple.r} cx={50} cy={50} fill={colors[accent]} {...ripple} />
            ))}
          </Svg>
        </Animated.View>
      </View>
      <Text variant="heading" ink={running ? accent : 'muted'} centred>
        {running ? `${words} · ${Math.max(1, Math.ceil(secondsLeft - 0.01))}` : waiting}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ pool: { borderRadius: radius.round } });
