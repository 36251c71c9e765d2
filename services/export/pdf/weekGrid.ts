// A week's grid of days: urges, emotions, whatever else is tracked, then skills.
import { covers, eachDay, weekAround, type Day } from '@middlewater/core/days';
import { strongFrom, valueText, type Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { html } from 'ghtml';

import type { DiaryExport } from '../diaryExport';
import { skillsUsed, type SkillUse } from '../skillsUsed';
import { weekFigure } from './figures';
import { dayInWeek, inGroups, nameOf, notRated, weekdayName } from './parts';
import type { Period } from './periods';

interface Column {
  day: Day;
  entry: DiaryEntry | undefined;
  isOutside: boolean;
}

export const mostSkillRows = 6;
const used = '●';
const slash = '<svg class="slash" viewBox="0 0 10 10" aria-hidden="true"><path d="M0 10L10 0" /></svg>';
const outsideCell = `<td>${slash}</td>`;

/** For the summary alone: on a week's page, its black sample would look like an act. */
export const gridKey = html`<ul class="key" aria-label="Key">
  <li><b class="acted">4 acted</b> urge acted on</li>
  <li><span class="sample strong">${strongFrom}</span> rated ${strongFrom} or more</li>
  <li><span class="sample">0</span> rated 0</li>
  <li><span class="sample soft">${notRated}</span> not rated</li>
  <li><span class="sample">${used}</span> skill used</li>
  <li><span class="sample">!${slash}</span> not in range</li>
</ul>`;

function dayHeading({ day, entry, isOutside }: Column) {
  const date = dayInWeek(day);
  if (entry) return html`<th scope="col">${date}</th>`;
  return html`<th scope="col" class="blank">
    ${date} <small>${isOutside ? 'not in range' : 'no entry'}</small>
  </th>`;
}

function measureCell(measure: Measure, { entry, isOutside }: Column) {
  if (isOutside) return outsideCell;
  const text = entry && valueText(measure, entry);
  if (entry && measure.actedIn(entry)) return html`<td><b class="acted">${text} acted</b></td>`;
  if (!entry || !text) return html`<td class="soft">${notRated}</td>`;
  const isStrong = measure.type === 'scale' && (measure.valueIn(entry) ?? 0) >= strongFrom;
  return isStrong ? html`<td class="strong">${text}</td>` : html`<td>${text}</td>`;
}

const row = (name: string, cells: string[], total: string | number = notRated) =>
  html`<tr>
    <th scope="row">!${name}</th>
    !${cells}
    <td class="total">${total}</td>
  </tr>`;

const group = (title: string, totalTitle: string, rows: string[]) =>
  html`<tbody>
    <tr class="group">
      <th colspan="8">${title}</th>
      <td class="total">${totalTitle}</td>
    </tr>
    !${rows}
  </tbody>`;

function skillRow({ title, days }: SkillUse, columns: readonly Column[]) {
  const cells = columns.map(({ day, isOutside }) =>
    isOutside ? outsideCell : `<td>${days.includes(day) ? used : ''}</td>`,
  );
  return row(html`${title}`, cells, days.length);
}

/** The most used have a row each. The rest run on in one, so that a busy week still fits its page. */
function skillRows({ entries }: Period, columns: readonly Column[]) {
  const line = (words: string) =>
    html`<tr>
      <td colspan="9" class="line">${words}</td>
    </tr>`;
  const skills = skillsUsed(entries);
  if (skills.length === 0) return [line('None recorded')];
  const rows = skills.slice(0, mostSkillRows).map((skill) => skillRow(skill, columns));
  const others = skills
    .slice(mostSkillRows)
    .map(({ title, days }) => `${title} (${days.map(weekdayName).join(', ')})`);
  return others.length > 0 ? [...rows, line(`Also: ${others.join('; ')}`)] : rows;
}

export function weekGrid({ measures: all, firstWeekday }: DiaryExport, week: Period) {
  const columns = eachDay(weekAround(week.from, firstWeekday)).map((day) => ({
    day,
    entry: week.entries.find(({ date }) => date === day),
    isOutside: !covers(week, day),
  }));
  const measureRow = (measure: Measure) =>
    row(
      nameOf(measure),
      columns.map((column) => measureCell(measure, column)),
      weekFigure(measure, week.entries),
    );
  const groups = inGroups(all).map((part) =>
    group(part.title, part.group === 'urge' ? 'Peak' : 'Average', part.measures.map(measureRow)),
  );
  return html`<table class="grid">
      <thead>
        <tr>
          <td class="names"></td>
          !${columns.map(dayHeading)}
          <td class="total"></td>
        </tr>
      </thead>
      !${[...groups, group('Skills used', 'Days', skillRows(week, columns))]}
    </table>
    <small class="caption"
      >Self-reported, from 0 to 5. Shading marks ${strongFrom} or more. A dash means not rated, which is not
      the same as 0.</small
    >`;
}
