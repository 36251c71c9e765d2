// The summary's table: each measure's average, the days that it rests on, and its course over the range.
import { countDays } from '@middlewater/core/days';
import type { Measure } from '@middlewater/core/diaryMeasures';
import { html } from 'ghtml';

import { counted, formatDay } from '@/services/wording';

import type { DiaryExport } from '../diaryExport';
import { barChart } from './barChart';
import { averageIn, averageText } from './figures';
import { inGroups, nameOf, notRated } from './parts';
import { daysIn, type Period } from './periods';

// Up to here there are too few weeks to show a course.
const mostDaysCharted = 14;
const mostAxisLabels = 7;
// The height that the charts share out, in points.
const roomForBars = 190;

function axis(periods: readonly Period[]) {
  const every = Math.ceil(periods.length / mostAxisLabels);
  const labels = periods
    .filter((_, place) => place % every === 0 && place + every <= periods.length)
    .map(
      ({ from }) =>
        html`<span style="width: ${(100 * every) / periods.length}%">${formatDay(from, 'short')}</span>`,
    );
  return html`<div class="axis">!${labels}</div>`;
}

function row(measure: Measure, { entries }: DiaryExport, chart: string) {
  const average = averageIn(measure, entries);
  return html`<tr>
    <th scope="row">!${nameOf(measure)}</th>
    <td><b>${averageText(measure, entries) ?? notRated}</b></td>
    <td class="soft">${average ? counted(average.days, 'day') : 'not rated'}</td>
    <td class="chart">!${chart}</td>
  </tr>`;
}

export function averagesTable(diary: DiaryExport, weeks: readonly Period[]) {
  const isByDay = countDays(diary.range) <= mostDaysCharted;
  const periods = isByDay ? daysIn(diary) : weeks;
  const groups = inGroups(diary.measures).map(({ group, title, measures }) => {
    const weekly = group === 'urge' ? 'Peak, week by week' : 'Average, week by week';
    return html`<tbody>
      <tr class="group">
        <th>${title}</th>
        <td>Average</td>
        <td>Rated on</td>
        <td class="chart">
          ${isByDay ? 'Day by day' : weekly}${group === 'urge' ? '. Black marks an act.' : ''}
        </td>
      </tr>
      !${measures.map((measure) => row(measure, diary, barChart(measure, periods, isByDay)))}
    </tbody>`;
  });
  const barHeight = Math.max(9, Math.floor(roomForBars / diary.measures.length));
  return html`<table class="averages" aria-label="Averages" style="--bar: ${barHeight}pt">
      <colgroup>
        <col />
        <col class="number" span="2" />
        <col class="course" />
      </colgroup>
      !${groups}
    </table>
    !${axis(periods)}`;
}
