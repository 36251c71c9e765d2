// One measure's small chart: a bar for each week or day. An urge shows its peak, and the rest their average.
import { highestRating } from '@middlewater/core/diaryCard';
import type { Measure } from '@middlewater/core/diaryMeasures';
import { html } from 'ghtml';

import { averageIn, peakOf } from './figures';
import type { Period } from './periods';

// In the drawing's own units. A reading of 0 keeps a sliver, which tells it from no reading.
const slot = 10;
const barWidth = 8;
const height = 100;
const sliver = 7;

function bar(place: number, share: number) {
  const rise = Math.round(sliver + share * (height - sliver));
  return `M${place * slot + (slot - barWidth) / 2} ${height}v-${rise}h${barWidth}v${rise}z`;
}

export function barChart(measure: Measure, periods: readonly Period[]) {
  const readings = periods.map(({ entries }) => ({
    value: measure.group === 'urge' ? peakOf(measure, entries) : averageIn(measure, entries)?.mean,
    acted: entries.some(measure.actedIn),
  }));
  const top =
    measure.type === 'scale' ? highestRating : Math.max(1, ...readings.map(({ value = 0 }) => value));
  const rated = readings.map(({ value, acted }, place) =>
    acted || value === undefined ? '' : bar(place, value / top),
  );
  const actedOn = readings.map(({ value = 0, acted }, place) => (acted ? bar(place, value / top) : ''));
  return html`<svg
    class="bars"
    viewBox="0 0 ${periods.length * slot} ${height}"
    preserveAspectRatio="none"
    aria-hidden="true"
  >
    <path fill="#a6a6a6" d="${rated}" />
    <path fill="#000" d="${actedOn}" />
  </svg>`;
}
