// A chart with all that goes with it: how far back it looks, its legend, and the same in words.
import { StyleSheet } from 'react-native';

import { useLoadedSince } from '@/components/diary/useLoadedSince';
import { Card } from '@/components/ui/Card';
import { Loading } from '@/components/ui/Loading';
import { Segments } from '@/components/ui/Segments';
import { space } from '@/constants/spacing';

import { ChartInWords } from './ChartInWords';
import { DayChart } from './DayChart';
import { Legend } from './Legend';
import type { Series } from './series';

const spans = [7, 30, 90, 365];

interface Props {
  series: Series;
  onSpan: (days: number) => void;
  isLocked?: (days: number) => boolean;
}

export function ChartCard({ series, onSpan, isLocked }: Props) {
  const isLoaded = useLoadedSince(series.range.from);
  const options = spans.map((days) => ({
    value: days,
    label: days === 365 ? '1y' : `${days}d`,
    spoken: `${days} days`,
    locked: isLocked?.(days),
  }));
  return (
    <Card style={styles.card}>
      {isLoaded ? <DayChart series={series} /> : <Loading label="Opening your history…" />}
      {isLoaded && <Legend series={series} />}
      <Segments label="Days shown" options={options} value={series.readings.length} onChange={onSpan} />
      {isLoaded && <ChartInWords series={series} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
