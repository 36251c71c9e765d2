// A picture of an urge: one tall wave, then smaller ones, then still water.
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';

const surface =
  'M2 78 C40 78 48 6 80 6 S118 68 146 68 S168 42 188 42 S212 76 232 76 S246 68 258 68 S280 80 298 80';

export function UrgeWave() {
  const colors = useColors();
  return (
    <Svg width="100%" height={96} viewBox="0 0 300 96" preserveAspectRatio="none" aria-hidden>
      <Path d={`${surface} V96 H2 Z`} fill={colors.wash.blue} />
      <Path d={surface} fill="none" stroke={colors.blue} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
