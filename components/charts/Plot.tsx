// The drawing itself, with a cursor on the day that is being read.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';

import { isDrawnByWeek, type Series } from './series';
import { frame, scalesOf, shapesOf } from './shapes';

// A mark on the first or last day reaches past the plot's edge.
const bleed = 8;

export function Plot({ series, place }: { series: Series; place: number }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.plot}
      // A hidden tab measures 0, and keeps its drawing for when it is shown again.
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <Svg width={width + 2 * bleed} height={frame.height} style={styles.drawing}>
          <G transform={`translate(${bleed})`} fill="none" strokeLinecap="round">
            <Marks series={series} width={width} />
            <Cursor series={series} width={width} place={place} />
          </G>
        </Svg>
      )}
    </View>
  );
}

/** Behind a weekly line, the days are lighter. */
export const dayDotOf = (series: Series) =>
  isDrawnByWeek(series)
    ? { strokeWidth: 3.5, opacity: 0.65 }
    : { strokeWidth: series.readings.length > 7 ? 5.5 : 8 };

function Marks({ series, width }: { series: Series; width: number }) {
  const colors = useColors();
  const shapes = shapesOf(series, width);
  return (
    <>
      <Path d={shapes.grid} stroke={colors.inset} />
      <Path d={shapes.days} stroke={colors[series.accent]} {...dayDotOf(series)} />
      <Path d={shapes.line} stroke={colors[series.accent]} strokeWidth={2.25} strokeLinejoin="round" />
      <Path d={shapes.acts} fill={colors.text} />
    </>
  );
}

function Cursor({ series, width, place }: { series: Series; width: number; place: number }) {
  const colors = useColors();
  const { x, y } = scalesOf(series, width);
  const reading = series.readings[place];
  return (
    <>
      <Path
        d={`M${x(place)},${frame.top}V${frame.bottom}`}
        stroke={colors.outline}
        strokeDasharray={[2, 4]}
      />
      {reading !== undefined && (
        <Circle
          cx={x(place)}
          cy={y(reading)}
          r={5.5}
          fill={colors.card}
          stroke={colors[series.accent]}
          strokeWidth={3}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: frame.height, pointerEvents: 'none' },
  drawing: { position: 'absolute', left: -bleed },
});
