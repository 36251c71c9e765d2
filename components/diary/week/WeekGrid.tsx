// A week's cards as one grid, in the order that a therapist reads: urges and acts, emotions, the rest, skills.
import { eachDay, type DayRange } from '@middlewater/core/days';
import { labelWithUnit, strongFrom, valueText, type Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';

import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Text } from '@/components/ui/Text';

import { accentOf, groupTitles } from '../measureLook';
import { skillLook } from '../skillLook';
import { useMeasures } from '../useMeasures';
import { GridCard, type Cell } from './GridCard';

function cellOf(measure: Measure, entry: DiaryEntry | undefined): Cell | undefined {
  if (!entry) return undefined;
  const text = valueText(measure, entry);
  const value = measure.valueIn(entry);
  if (measure.actedIn(entry)) return { text: `${text}*`, spoken: `${text} acted on`.trim(), tone: 'strong' };
  if (value === undefined) return undefined;
  if (measure.type === 'scale' && value >= strongFrom) return { text, tone: 'strong' };
  return { text, tone: value === 0 ? 'none' : 'mild' };
}

export function WeekGrid({ week, entries }: { week: DayRange; entries: readonly DiaryEntry[] }) {
  const measures = useMeasures(entries);
  const days = eachDay(week);
  const columns = days.map((day) => entries.find(({ date }) => date === day));
  const measureRows = (group: Measure['group']) =>
    measures
      .filter((measure) => measure.group === group)
      .map((measure) => ({
        id: measure.id,
        label: labelWithUnit(measure),
        accent: accentOf(measure),
        cells: columns.map((entry) => cellOf(measure, entry)),
      }));
  const used: Cell = { icon: 'checkmark', text: '', spoken: 'used', tone: 'mild' };
  const skillRows = [...new Set(entries.flatMap(({ skillIds }) => skillIds))].map((id) => ({
    id,
    ...skillLook(id),
    cells: columns.map((entry) => (entry?.skillIds.includes(id) ? used : undefined)),
  }));

  return (
    <>
      <GridCard title={groupTitles.urge} days={days} rows={measureRows('urge')}>
        <Text variant="small" ink="muted">
          From 0 to 5. A star (*) means acted on, and a dash means not rated.
        </Text>
      </GridCard>
      <GridCard title={groupTitles.emotion} days={days} rows={measureRows('emotion')} />
      <BelowTheFold>
        <GridCard title={groupTitles.other} days={days} rows={measureRows('other')} />
        <GridCard title="Skills used" days={days} rows={skillRows} />
      </BelowTheFold>
    </>
  );
}
