// The shore: a cairn for each module, under a sky that follows the hour.
import { moduleIds, type ModuleId } from '@middlewater/core/modules';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { shoreLight, type TimeOfDay } from '@/constants/artwork';
import { radius } from '@/constants/spacing';

import { Cairn } from './Cairn';
import { useHour } from './useHour';

const discs: Record<TimeOfDay, { cx: number; cy: number; r: number }> = {
  dawn: { cx: 172, cy: 76, r: 19 },
  day: { cx: 268, cy: 34, r: 16 },
  dusk: { cx: 186, cy: 78, r: 21 },
  night: { cx: 180, cy: 36, r: 12 },
};

function timeOfDay(hour: number): TimeOfDay {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 18 ? 'day' : 'dusk';
}

const stars = 'M34 22h0M72 40h0M108 16h0M140 46h0M226 20h0M254 48h0M292 14h0M330 34h0';
const ripples = 'M166 96h28M156 104h16M182 104h22M170 113h24M22 100h22M86 110h18M256 98h20M322 110h22';

export function Shore({ stonesIn, label }: { stonesIn: (module: ModuleId) => number; label: string }) {
  const time = timeOfDay(useHour());
  const light = shoreLight[time];
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <LinearGradient colors={light.sky} locations={[0, 0.5]} style={StyleSheet.absoluteFill}>
        <Svg viewBox="0 0 360 180" width="100%" height="100%" preserveAspectRatio="xMidYMid slice">
          {time === 'night' && <Path d={stars} stroke={light.disc} strokeWidth={1.8} strokeLinecap="round" />}
          <Circle {...discs[time]} r={discs[time].r + 9} fill={light.disc} opacity={0.2} />
          <Circle {...discs[time]} fill={light.disc} />
          <Path
            d="M0 58c26-14 52-12 78 4s52 22 84 27H0ZM206 89c34-6 52-26 84-28s46 8 70 4v24Z"
            fill={light.hills[0]}
          />
          <Path d="M0 74c34-8 62 6 104 15H0ZM268 89c30-4 58-16 92-13v13Z" fill={light.hills[1]} />
          <Rect y={88} width={360} height={92} fill={light.water} />
          <Path d={ripples} stroke={light.glint} strokeWidth={2} strokeLinecap="round" opacity={0.8} />
          <Path d="M0 134c60-12 110 6 176 0s120-14 184-4v50H0Z" fill={light.glint} opacity={0.55} />
          <Path d="M0 138c58-10 112 8 178 1s118-12 182-3v44H0Z" fill={light.sand} />
          {moduleIds.map((module, index) => (
            <Cairn
              key={module}
              module={module}
              stones={stonesIn(module)}
              x={54 + index * 84}
              y={index % 2 ? 166 : 161}
              shade={light.shade}
            />
          ))}
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, borderRadius: radius.card, overflow: 'hidden' },
});
