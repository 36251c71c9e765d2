// What a therapist reads first: what was acted on, and how high each urge rose.
import type { Day } from '@middlewater/core/days';
import type { Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { daysInAWeek } from '@middlewater/core/trends';
import { html } from 'ghtml';

import { counted } from '@/services/wording';

import { daysActedOn, daysAtPeak, peakOf } from './figures';
import { nameOf, notRated } from './parts';

type NameDay = (day: Day) => string;

const listed = (days: readonly Day[], nameDay: NameDay) => days.map(nameDay).join(', ');

function actsOn(urge: Measure, entries: readonly DiaryEntry[], nameDay: NameDay) {
  const days = daysActedOn(urge, entries);
  if (days.length === 0) return [];
  const when =
    (days.length > daysInAWeek ? 'most recently ' : '') + listed(days.slice(-daysInAWeek), nameDay);
  return html`<li><b>!${nameOf(urge)}, ${counted(days.length, 'day')}:</b> ${when}</li>`;
}

function peak(urge: Measure, entries: readonly DiaryEntry[], nameDay: NameDay) {
  const level = peakOf(urge, entries);
  const days = daysAtPeak(urge, entries);
  const when =
    days.length > 2
      ? `${days.length} days, latest ${listed(days.slice(-1), nameDay)}`
      : listed(days, nameDay);
  return html`<li>
    <b class="figure">${level ?? notRated}</b>
    <p>!${nameOf(urge)} <small>${level === undefined ? 'not rated' : when}</small></p>
  </li>`;
}

export function actsAndPeaks(measures: readonly Measure[], entries: readonly DiaryEntry[], nameDay: NameDay) {
  const urges = measures.filter(({ group }) => group === 'urge');
  const acts = urges.flatMap((urge) => actsOn(urge, entries, nameDay));
  return html`<section class="band acts ${acts.length > 0 ? 'some' : ''}" aria-label="Acted on">
      <h3>Acted on</h3>
      <ul>
        !${acts.length > 0 ? acts : '<li>No acts recorded</li>'}
      </ul>
    </section>
    <section class="band peaks" aria-label="Peak urges">
      <h3>Peak urges <small>0 to 5</small></h3>
      <ul>
        !${urges.map((urge) => peak(urge, entries, nameDay))}
      </ul>
    </section>`;
}
