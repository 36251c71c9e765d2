// The player's ground: the page, with the soundscape's tint above and below, like sky and water.
import type { SoundscapeId } from '@middlewater/core/media';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from '@/components/ui/theme';
import type { Accent } from '@/constants/colors';

const accents: Record<SoundscapeId, Accent> = {
  ocean: 'blue',
  rain: 'violet',
  nature: 'green',
  fire: 'clay',
};

export const accentOf = (soundscape: SoundscapeId | null) => accents[soundscape ?? 'ocean'];

export function Backdrop({ accent }: { accent: Accent }) {
  const { wash, page } = useColors();
  return (
    <LinearGradient
      colors={[wash[accent], page, page, wash[accent]]}
      locations={[0, 0.3, 0.5, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
