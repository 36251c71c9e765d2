// What a therapist reads first: what was acted on, and how high each urge rose.
import type { Day } from '@middlewater/core/days';
import type { Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { html } from 'ghtml';

import { counted, formatDay } from '@/services/wording';

import { daysActedOn, daysAtPeak, peakOf } from './figures';
import { nameOf, notRated } from './parts';

type DayStyle = 'short' | 'shortWeekday';

function latestOf(days: readonly Day[], most: number, style: DayStyle) {
  const listed = days.slice(-most).map((day) => formatDay(day, style).replace(' ', '\u00a0'));
  return listed.join(', ') + (days.length > most ? ` and ${days.length - most}\u00a0earlier` : '');
}

function actsOn(urge: Measure, entries: readonly DiaryEntry[], style: DayStyle) {
  const days = daysActedOn(urge, entries);
  if (days.length === 0) return [];
  return html`<li><b>!${nameOf(urge)}, ${counted(days.length, 'day')}:</b> ${latestOf(days, 7, style)}</li>`;
}

const peak = (urge: Measure, entries: readonly DiaryEntry[], style: DayStyle) =>
  html`<li>
    <b class="figure">${peakOf(urge, entries) ?? notRated}</b>
    <p>
      !${nameOf(urge)} <small>${latestOf(daysAtPeak(urge, entries), style === 'short' ? 2 : 7, style)}</small>
    </p>
  </li>`;

export function actsAndPeaks(measures: readonly Measure[], entries: readonly DiaryEntry[], style: DayStyle) {
  const urges = measures.filter(({ group }) => group === 'urge');
  const acts = urges.flatMap((urge) => actsOn(urge, entries, style));
  return html`<div class="lead">
    <section class="acts ${acts.length > 0 ? 'some' : 'none'}" aria-label="Acted on">
      <h3>Acted on</h3>
      <ul>
        !${acts.length > 0 ? acts : '<li>No acts recorded</li>'}
      </ul>
    </section>
    <section class="peaks" aria-label="Peak urges">
      <h3>Peak urges, 0 to 5</h3>
      <ul>
        !${urges.map((urge) => peak(urge, entries, style))}
      </ul>
    </section>
  </div>`;
}
