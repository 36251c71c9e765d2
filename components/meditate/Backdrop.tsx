// The player's ground: the page, tinted from the top by the soundscape.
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
    <LinearGradient colors={[wash[accent], page]} locations={[0.15, 0.9]} style={StyleSheet.absoluteFill} />
  );
}
