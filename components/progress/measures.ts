// What the diary card measures, as Progress shows it.
import type { DayRange } from '@middlewater/core/days';
import { highestRating } from '@middlewater/core/diaryCard';
import type { Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { byDay, type Readings } from '@middlewater/core/trends';

import { amountAxis, axisOutOf, yesNoAxis } from '@/components/charts/axes';
import type { Series } from '@/components/charts/series';
import { accentOf } from '@/components/diary/measureLook';

/** The five emotions, and those of the person's own that are rated the same way. */
export const isMood = ({ group, type }: Measure) => group === 'emotion' && type === 'scale';

function axisOf({ type, unit }: Measure, readings: Readings) {
  if (type === 'number') return amountAxis(readings, unit);
  return type === 'yesNo' ? yesNoAxis : axisOutOf(highestRating);
}

export function seriesOf(measure: Measure, range: DayRange, entries: readonly DiaryEntry[]): Series {
  const days = byDay(range, entries);
  const readings = days.map((entry) => entry && measure.valueIn(entry));
  return {
    label: measure.label,
    accent: accentOf(measure),
    axis: axisOf(measure, readings),
    range,
    readings,
    acts: days.map((entry) => entry && measure.actedIn(entry)),
    gap: measure.type === 'scale' ? 'Not rated' : 'Not filled in',
  };
}
