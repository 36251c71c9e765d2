// Pieces that the summary and the weeks share, so that both read alike.
import { eachDay, weekAround, weekdayOf, type Day, type DayRange } from '@middlewater/core/days';
import type { Measure } from '@middlewater/core/diaryMeasures';
import { html } from 'ghtml';

import { formatDay } from '@/services/wording';

export const notRated = '–';

const readingOrder = [
  { group: 'urge', title: 'Urges' },
  { group: 'emotion', title: 'Emotions' },
  { group: 'other', title: 'Also tracked' },
] as const;

export const inGroups = (all: readonly Measure[]) =>
  readingOrder
    .map((part) => ({ ...part, measures: all.filter(({ group }) => group === part.group) }))
    .filter(({ measures }) => measures.length > 0);

export const nameOf = ({ label, unit }: Measure) =>
  html`<bdi>${label}</bdi>!${unit && html` <span class="soft">(<bdi>${unit}</bdi>)</span>`}`;

// A year's pages name thousands of weekdays, which is too many to format one by one.
const weekdays = eachDay(weekAround('2000-01-01', 0)).map((day) => formatDay(day, 'shortWeekday'));

export const weekdayName = (day: Day) => weekdays[weekdayOf(day)] ?? '';

/** "Thu 9". */
export const dayInWeek = (day: Day) => `${weekdayName(day)} ${Number(day.slice(8))}`;

/** "9 May", kept on one line. */
export const dayInYear = (day: Day) => formatDay(day, 'short').replace(' ', '\u00a0');

/** "9 May – 15 May 2024". */
export function spanWords({ from, to }: DayRange) {
  const last = formatDay(to, 'dated');
  if (from === to) return last;
  return `${formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'dated')} – ${last}`;
}

/** A dense page closes its rows up, so that they still fit on one sheet. */
export const page = ({ isDense }: { isDense: boolean }, content: string) =>
  html`<article class="${isDense ? 'dense' : 'roomy'}">!${content}</article>`;
