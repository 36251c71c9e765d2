// An icon is decoration: the words beside it, or its button's label, carry the meaning.
import Ionicons from '@expo/vector-icons/Ionicons';

import type { Ink } from '@/constants/colors';
import type { IconName } from '@/types/icon';

import { useColors } from './theme';

export function Icon({ name, ink = 'muted', size = 24 }: { name: IconName; ink?: Ink; size?: number }) {
  return <Ionicons name={name} size={size} color={useColors()[ink]} aria-hidden />;
}
