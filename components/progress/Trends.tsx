// One thing from the diary card over time, and skills against mood.
import { limits } from '@middlewater/core/limits';
import { useDeferredValue, useState } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { useSummary } from '@/components/data/useSummary';
import { useAccess } from '@/components/premium/useAccess';

import { MeasurePicker } from './MeasurePicker';
import { seriesOf } from './measures';
import { NoRatings } from './NoRatings';
import { SkillsAgainstMood } from './SkillsAgainstMood';
import { useDiaryDays } from './useDiaryDays';

const month = 30;

export function Trends({ measureId, onPick }: { measureId?: string; onPick: (id: string) => void }) {
  const { may, ifAllowed } = useAccess();
  const hasNoCards = useSummary()?.entries === 0;
  const [wanted, setWanted] = useState(month);
  const isLocked = (days: number) => !may({ type: 'trend', days });
  // Premium can end while a long trend is on show.
  const days = isLocked(wanted) ? limits.freeTrendDays : wanted;
  const { range, entries, measures } = useDiaryDays(days);
  const measure = measures.find(({ id }) => id === measureId) ?? measures[0];
  // A week can never have five days on each side. The chart is painted first.
  const comparedDays = useDeferredValue<number | null>(Math.max(days, month), null);

  if (hasNoCards || !measure) return <NoRatings title="No trends yet" />;
  return (
    <>
      <MeasurePicker measures={measures} chosen={measure.id} onPick={onPick} />
      <ChartCard
        series={seriesOf(measure, range, entries)}
        isLocked={isLocked}
        onSpan={(span) => ifAllowed({ type: 'trend', days: span }, () => setWanted(span))}
      />
      {comparedDays && <SkillsAgainstMood days={comparedDays} />}
    </>
  );
}
