// Three ways to show how far along something is. Each has a label that says it in words.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';

import { useColors } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  accent?: Accent;
}

const described = (label: string, fraction: number) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  }) as const;

export function ProgressBar({ label, fraction, accent = 'green' }: Props) {
  const colors = useColors();
  return (
    <View {...described(label, fraction)} style={[styles.bar, { backgroundColor: colors.inset }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[accent] }]} />
    </View>
  );
}

/** One segment a step. `step` counts from 1. */
export function StepBar({ step, of, accent = 'green' }: { step: number; of: number; accent?: Accent }) {
  const colors = useColors();
  return (
    <View {...described(`Step ${step} of ${of}`, step / of)} style={styles.segments}>
      {Array.from({ length: of }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.segment,
            { backgroundColor: index < step ? colors[accent] : colors.inset },
          ]}
        />
      ))}
    </View>
  );
}

export function ProgressRing({
  label,
  fraction,
  accent = 'green',
  diameter = 64,
  children,
}: Props & { diameter?: number; children?: ReactNode }) {
  const colors = useColors();
  const square = { width: diameter, height: diameter };
  const ring = { cx: diameter / 2, cy: diameter / 2, r: diameter / 2 - 4, strokeWidth: 6, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View {...described(label, fraction)} style={[styles.ring, square]}>
      <View style={styles.fromTheTop}>
        <Svg {...square}>
          <Circle {...ring} stroke={colors.wash[accent]} />
          {fraction > 0 && (
            <Circle
              {...ring}
              stroke={colors[accent]}
              strokeLinecap="round"
              strokeDasharray={[fraction * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.round },
  segments: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
