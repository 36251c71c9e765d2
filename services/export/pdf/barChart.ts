// One measure's small chart: a bar for each week or day. An urge shows its peak, and the rest their average.
import { highestRating } from '@middlewater/core/diaryCard';
import { valueText, type Measure } from '@middlewater/core/diaryMeasures';
import { html } from 'ghtml';

import { averageIn, peakOf, weekFigure } from './figures';
import { notRated } from './parts';
import type { Period } from './periods';

// A reading of 0 keeps a sliver, which tells it from no reading.
const sliver = 0.06;
// How much text fits across a chart, if each bar takes the room of four characters.
const charactersAcross = 64;

function readingOf(measure: Measure, { entries }: Period, isByDay: boolean) {
  return {
    value: measure.group === 'urge' ? peakOf(measure, entries) : averageIn(measure, entries)?.mean,
    label:
      (isByDay ? entries[0] && valueText(measure, entries[0]) : weekFigure(measure, entries)) || notRated,
    acted: entries.some(measure.actedIn),
  };
}

function bar(share: number, acted: boolean) {
  const height = (sliver + share * (1 - sliver)).toFixed(2);
  return html`<i class="${acted ? 'black' : 'grey'}" style="border-bottom-width: ${height}em"></i>`;
}

export function barChart(measure: Measure, periods: readonly Period[], isByDay: boolean) {
  const readings = periods.map((period) => readingOf(measure, period, isByDay));
  const top =
    measure.type === 'scale' ? highestRating : Math.max(1, ...readings.map(({ value = 0 }) => value));
  const labelsFit = readings.every(({ label }) => (label.length + 4) * readings.length <= charactersAcross);
  const slots = readings.map(
    ({ value, label, acted }) =>
      html`<span
        >!${acted || value !== undefined ? bar((value ?? 0) / top, acted) : ''}${labelsFit ? label : ''}</span
      >`,
  );
  return html`<div class="bars">!${slots}</div>`;
}
