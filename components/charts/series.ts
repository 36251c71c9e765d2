// What a chart draws, and the same in words.
import { shiftDay, type Day, type DayRange } from '@middlewater/core/days';
import { averageOf, weeklyAverages, type Readings } from '@middlewater/core/trends';

import type { Accent } from '@/constants/colors';
import { counted, formatDay } from '@/services/wording';

import type { Axis } from './axes';

export interface Series {
  label: string;
  accent: Accent;
  axis: Axis;
  range: DayRange;
  readings: Readings;
  /** For an urge: whether each day has an act. */
  acts?: readonly (boolean | undefined)[];
  /** What a day with no reading is called. */
  gap: string;
}

/** Past a month the days are too close for a line through them to be read. */
export const isDrawnByWeek = ({ readings }: Series) => readings.length > 31;

export const placesOfActs = ({ acts = [] }: Series) => acts.flatMap((acted, place) => (acted ? place : []));

export const dayAt = ({ range }: Series, place: number): Day => shiftDay(range.from, place);

export function readingAt({ readings, acts, axis, gap }: Series, place: number) {
  const reading = readings[place];
  return `${reading === undefined ? gap : axis.describe(reading)}${acts?.[place] ? ', acted on' : ''}`;
}

/** The average of those places, or of them all, with how many days it covers. */
export function describeDays(series: Series, first = 0, last = series.readings.length - 1) {
  const average = averageOf(series.readings.slice(first, last + 1));
  const acts = placesOfActs(series).filter((place) => place >= first && place <= last).length;
  const actWords = acts > 0 ? `, acted on ${counted(acts, 'day')}` : '';
  return (average ? series.axis.describeAverage(average) : series.gap) + actWords;
}

/** Newest first. */
export function listOf(series: Series) {
  const dated = (place: number, style: 'medium' | 'short' | 'dated') =>
    formatDay(dayAt(series, place), style);
  const rows = isDrawnByWeek(series)
    ? weeklyAverages(series.readings).map(({ first, last }) => ({
        when: `${first < last ? `${dated(first, 'short')} to ` : ''}${dated(last, 'dated')}`,
        what: describeDays(series, first, last),
      }))
    : series.readings.map((_, place) => ({ when: dated(place, 'medium'), what: readingAt(series, place) }));
  return rows.reverse();
}
