// A chart of one series over a range of days. To read a day: tap, drag, step, use the arrow keys or swipe.
import { covers, dayNumber, type Day } from '@middlewater/core/days';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SliderTrack } from '@/components/ui/SliderTrack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { formatDay } from '@/services/wording';

import { DayLabels, ValueLabels } from './AxisLabels';
import { Plot } from './Plot';
import { dayAt, isDrawnByWeek, readingAt, type Series } from './series';

export function DayChart({ series }: { series: Series }) {
  const { range, readings, acts } = series;
  const [chosen, setChosen] = useState<Day>();
  const last = readings.length - 1;
  const latest = readings.findLastIndex((reading, at) => reading !== undefined || acts?.[at]);
  const resting = latest < 0 ? last : latest;
  const place = chosen && covers(range, chosen) ? dayNumber(chosen) - dayNumber(range.from) : resting;
  const dateAt = (at: number) => formatDay(dayAt(series, at), isDrawnByWeek(series) ? 'dated' : 'medium');
  const wordsAt = (at: number) => `${dateAt(at)}: ${readingAt(series, at)}`;
  const read = (at: number) => setChosen(dayAt(series, at));
  function step(to: number) {
    read(to);
    AccessibilityInfo.announceForAccessibility(wordsAt(to));
  }

  return (
    <View>
      <View style={styles.readout}>
        <View accessible style={styles.reading}>
          <Text variant="small" ink="muted">
            {dateAt(place)}
          </Text>
          <Text variant="heading">{readingAt(series, place)}</Text>
        </View>
        <IconButton
          icon="chevron-back"
          label="Day before"
          disabled={place === 0}
          onPress={() => step(place - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Day after"
          disabled={place === last}
          onPress={() => step(place + 1)}
        />
      </View>
      <View style={styles.chart}>
        <ValueLabels ticks={series.axis.ticks} />
        <SliderTrack
          label={`${series.label} by day`}
          lastStop={last}
          stop={place}
          reading={wordsAt(place)}
          onChange={read}
          style={styles.track}
        >
          <Plot series={series} place={place} />
          <DayLabels {...range} />
        </SliderTrack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.md },
  reading: { flex: 1 },
  chart: { flexDirection: 'row', gap: space.sm },
  track: { flex: 1 },
});
