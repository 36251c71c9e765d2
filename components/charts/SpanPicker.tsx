// How many days a chart looks back over.
import { Segments } from '@/components/ui/Segments';

const spans = [7, 30, 90, 365];

interface Props {
  days: number;
  onChange: (days: number) => void;
  isLocked?: (days: number) => boolean;
}

export function SpanPicker({ days, onChange, isLocked }: Props) {
  const options = spans.map((span) => ({
    value: span,
    label: span === 365 ? '1y' : `${span}d`,
    spoken: `${span} days`,
    locked: isLocked?.(span),
  }));
  return <Segments label="Days shown" options={options} value={days} onChange={onChange} />;
}
