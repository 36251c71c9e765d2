// Picks the series to chart, from one row that scrolls sideways so that the chart stays in view.
import type { Measure } from '@middlewater/core/diaryMeasures';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { accentOf } from '@/components/diary/measureLook';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { size, space } from '@/constants/spacing';

interface Props {
  measures: readonly Measure[];
  chosen: string;
  onPick: (id: string) => void;
}

export function MeasurePicker({ measures, chosen, onPick }: Props) {
  const row = useRef<ScrollView>(null);
  // The chosen chip is laid out again as it gains its tick.
  const reveal = (event: LayoutChangeEvent) =>
    row.current?.scrollTo({ x: Math.max(0, event.nativeEvent.layout.x - 2 * size.touch), animated: false });

  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} style={styles.edgeToEdge}>
      <Inline role="radiogroup" aria-label="What to chart" style={styles.chips}>
        {measures.map((measure) => (
          <View key={measure.id} onLayout={(event) => measure.id === chosen && reveal(event)}>
            <Chip
              role="radio"
              label={measure.label}
              accent={accentOf(measure)}
              chosen={measure.id === chosen}
              onPress={() => onPick(measure.id)}
            />
          </View>
        ))}
      </Inline>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.xl },
  chips: { paddingHorizontal: space.xl },
});
