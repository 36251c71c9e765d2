import { useWindowDimensions } from 'react-native';

export const useIsTextLarge = () => useWindowDimensions().fontScale > 1.3;
