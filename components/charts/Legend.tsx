// What each kind of mark on a chart stands for.
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';

import { dayDotOf } from './Plot';
import { isDrawnByWeek, placesOfActs, type Series } from './series';
import { triangleAt } from './shapes';

export function Legend({ series }: { series: Series }) {
  const colors = useColors();
  const stroke = colors[series.accent];
  return (
    <Inline wrap centred aria-hidden>
      <Key
        label={isDrawnByWeek(series) ? 'Each day' : series.label}
        d="M8,8h0.01"
        stroke={stroke}
        {...dayDotOf(series)}
        strokeWidth={8}
      />
      {isDrawnByWeek(series) && <Key label="Weekly average" d="M2,8h12" stroke={stroke} strokeWidth={2.5} />}
      {placesOfActs(series).length > 0 && <Key label="Acted on" d={triangleAt(8, 7)} fill={colors.text} />}
    </Inline>
  );
}

function Key({ label, ...mark }: PathProps & { label: string }) {
  return (
    <Inline gap="xs" style={styles.key}>
      <Svg width={16} height={16} style={styles.mark}>
        <Path strokeLinecap="round" {...mark} />
      </Svg>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ key: { maxWidth: '100%' }, mark: { flexShrink: 0 } });
