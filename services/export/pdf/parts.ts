// Pieces that the summary and the weeks share, so that both read alike.
import type { DayRange } from '@middlewater/core/days';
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

/** "9 May – 15 May 2024". */
export function spanWords({ from, to }: DayRange) {
  const last = formatDay(to, 'dated');
  if (from === to) return last;
  return `${formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'dated')} – ${last}`;
}

/** A dense page closes its rows up, so that they still fit on one sheet. */
export const page = ({ isDense }: { isDense: boolean }, content: string) =>
  html`<article class="${isDense ? 'dense' : 'roomy'}">!${content}</article>`;
