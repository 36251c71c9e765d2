// What some entries add up to for one measure. Days that were not rated count for nothing.
import type { Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { averageOf } from '@middlewater/core/trends';

type Entries = readonly DiaryEntry[];

export function peakOf(measure: Measure, entries: Entries) {
  const values = entries.flatMap((entry) => measure.valueIn(entry) ?? []);
  return values.length > 0 ? Math.max(...values) : undefined;
}

/** None when the peak is 0, since that is every rated day. */
export function daysAtPeak(measure: Measure, entries: Entries) {
  const peak = peakOf(measure, entries);
  return peak ? entries.filter((entry) => measure.valueIn(entry) === peak).map(({ date }) => date) : [];
}

export const daysActedOn = (measure: Measure, entries: Entries) =>
  entries.filter(measure.actedIn).map(({ date }) => date);

export const averageIn = (measure: Measure, entries: Entries) => averageOf(entries.map(measure.valueIn));

/** "2.4", or for a yes/no question "5 of 7". */
export function averageText(measure: Measure, entries: Entries) {
  const average = averageIn(measure, entries);
  if (!average) return undefined;
  const { mean, days } = average;
  return measure.type === 'yesNo' ? `${Math.round(mean * days)} of ${days}` : mean.toFixed(1);
}

/** What stands for a week: an urge's peak, or else the average. */
export const weekFigure = (measure: Measure, entries: Entries) =>
  measure.group === 'urge' ? peakOf(measure, entries)?.toString() : averageText(measure, entries);
