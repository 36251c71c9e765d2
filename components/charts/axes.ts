// A chart's two axes: what is measured, which also says how a reading is worded, and the days.
import { eachDay, type DayRange } from '@middlewater/core/days';
import { daysInAWeek, type Average, type Readings } from '@middlewater/core/trends';
import { scaleLinear } from 'd3-scale';

import { averageWords, counted, formatDay } from '@/services/wording';

/** Every axis starts at 0. */
export interface Axis {
  top: number;
  /** Evenly spaced, from 0 to the top. */
  ticks: string[];
  /** Whether a line from one day's reading to the next means anything. */
  joinsDays: boolean;
  describe(reading: number): string;
  describeAverage(average: Average): string;
}

function measuredAxis(highest: number, unit: string): Axis {
  const scale = scaleLinear([0, highest], [0, 1]).nice(4);
  return {
    top: scale.invert(1),
    ticks: scale.ticks(4).map((tick) => (tick < 1000 ? String(tick) : `${tick / 1000}k`)),
    joinsDays: true,
    describe: (reading) => `${reading}${unit}`,
    describeAverage: (average) => `Average ${averageWords(average, unit)}`,
  };
}

export const axisOutOf = (top: number) => measuredAxis(top, ` of ${top}`);

export const amountAxis = (readings: Readings, unit?: string) =>
  measuredAxis(Math.max(1, ...readings.map((reading) => reading ?? 0)), unit ? ` ${unit}` : '');

export const yesNoAxis: Axis = {
  top: 1,
  ticks: ['No', 'Yes'],
  joinsDays: false,
  describe: (reading) => (reading ? 'Yes' : 'No'),
  describeAverage: ({ mean, days }) => `Yes on ${Math.round(mean * days)} of ${counted(days, 'day')}`,
};

/** Few enough labels to fit a narrow phone: a week has every day, a month three, and a year four months. */
export function dayTicks(range: DayRange) {
  const days = eachDay(range).map((day, place) => ({ day, place }));
  const labelled = (chosen: typeof days, every: number, style: 'narrowWeekday' | 'short' | 'shortMonth') =>
    chosen
      .filter((_, index) => index % every === Math.floor(every / 2))
      .map(({ day, place }) => ({ place, label: formatDay(day, style) }));

  if (days.length <= daysInAWeek) return labelled(days, 1, 'narrowWeekday');
  if (days.length <= 31) return labelled(days, 10, 'short');
  const firsts = days.filter(({ day }) => day.endsWith('-01'));
  return firsts.length > 4 ? labelled(firsts, 3, 'shortMonth') : labelled(firsts, 1, 'short');
}
