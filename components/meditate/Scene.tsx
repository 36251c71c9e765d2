// A round picture of a soundscape. With none, or one from a newer app, it is still water.
import type { SoundscapeId } from '@middlewater/core/media';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ThemeContext } from '@/components/ui/theme';
import { soundscapeTints } from '@/constants/soundscapeArt';
import { radius } from '@/constants/spacing';

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const ground = (skyline: string) => `${skyline}V100H0Z`;

/** A layer with a `line` is drawn at that width, and the others are filled. */
const layers: Record<keyof typeof soundscapeTints, { d: string; line?: number }[]> = {
  none: [
    { d: disc(50, 44, 13) },
    { d: ground('M0 50Q14 44 28 54T52 61Q66 60 78 53T100 52') },
    { d: ground('M0 62H100') },
    { d: 'M37 69H63M42 76H58M47 83H53', line: 1.6 },
  ],
  ocean: [
    { d: disc(64, 32, 10) },
    { d: ground('M0 54Q12 49 25 54T50 54T75 54T100 54') },
    { d: ground('M0 66Q17 73 34 66T68 66T100 66') },
    { d: ground('M0 82Q25 70 50 81T100 78') },
  ],
  rain: [
    { d: ground('M0 80Q30 68 58 78T100 74') },
    { d: ground('M0 84Q26 92 54 86T100 88') },
    { d: 'M32 42a9 9 0 0 1 2-17.8a14 14 0 0 1 26.5-2.5a10.3 10.3 0 1 1 6 20.3Z' },
    { d: 'M36 49l-2 7M48 49l-2 7M60 49l-2 7M71 49l-2 7M39 62l-2 7M51 62l-2 7M63 62l-2 7', line: 1.6 },
  ],
  nature: [
    { d: ground('M0 64Q28 70 52 58T100 58') },
    { d: ground('M0 74Q28 66 56 77T100 76') },
    {
      d: 'M32 30l9 16h-4l9 15h-4l6 10H34v7h-4v-7H16l6-10h-4l9-15h-4ZM57 54l6 12h-3l6 11h-7.5v5h-3v-5H48l6-11h-3Z',
    },
    { d: 'M56 28q4-3 7 2q3-5 7-2M70 39q3-2 5 1.5q2-3.5 5-1.5', line: 1.3 },
  ],
  fire: [
    { d: ground('M0 78Q50 70 100 78') },
    {
      d: 'M51 22C54 36 67 42 67 56C67 66 59 72 50 72S33 66 33 56C33 50 36 45 40 41C41 45 42 47 44 48C43 38 45 29 51 22Z',
    },
    { d: 'M51 48C53 54 59 58 59 64C59 69 55 72 50 72S41 69 41 64C41 58 48 55 51 48Z' },
    { d: 'M33 83L67 75M33 75L67 83', line: 5 },
    { d: disc(65, 28, 1.2) + disc(37, 27, 1) + disc(59, 16, 0.8) },
  ],
};

export function Scene({ soundscape, diameter }: { soundscape: SoundscapeId | null; diameter: number }) {
  const name = soundscape && soundscape in layers ? soundscape : 'none';
  const tints = soundscapeTints[name];
  return (
    <LinearGradient
      aria-hidden
      colors={tints.sky}
      style={[styles.round, use(ThemeContext) === 'dark' && styles.dimmed]}
    >
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        {layers[name].map(({ d, line }, depth) =>
          line ? (
            <Path
              key={d}
              d={d}
              fill="none"
              stroke={tints.layers[depth]}
              strokeWidth={line}
              strokeLinecap="round"
            />
          ) : (
            <Path key={d} d={d} fill={tints.layers[depth]} />
          ),
        )}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.round, overflow: 'hidden' },
  dimmed: { opacity: 0.75 },
});
