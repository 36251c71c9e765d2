// Whether the phone is too small for the player's pictures at their full size.
import { useWindowDimensions } from 'react-native';

export function useIsCompact() {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 720;
}
