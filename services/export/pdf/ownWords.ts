// What the person wrote in a week: notes and chain analyses. Each paragraph finds its own direction.
import type { ChainAnalysis } from '@middlewater/core/records/activity';
import { html } from 'ghtml';

import { formatDay } from '@/services/wording';

import { dayInWeek, spanWords } from './parts';
import type { Period } from './periods';

// White space inside the cell would be printed.
const passage = (label: string, words: string) =>
  html`<tr>
    <th scope="row">${label}</th>
    <td>${words.trim().replace(/\n\s*\n/g, '\n\n')}</td>
  </tr>`;

/** A table, since its heading is then printed again on any page that it runs on to. */
const passages = (title: 'Notes' | 'Chain analysis', when: string, rows: string[]) =>
  html`<table class="words ${title.toLowerCase().replace(' ', '-')}">
    <colgroup>
      <col class="names" />
      <col />
    </colgroup>
    <thead>
      <tr class="group">
        <th>${title}</th>
        <td>${when}</td>
      </tr>
    </thead>
    <tbody>
      !${rows}
    </tbody>
  </table>`;

const chainAnalysis = ({ date, answers }: ChainAnalysis) =>
  passages(
    'Chain analysis',
    `${formatDay(date, 'weekday')} ${formatDay(date, 'dated')}`,
    answers.map(({ prompt, text }) => passage(prompt, text)),
  );

export function ownWords(week: Period) {
  const notes = week.entries
    .filter(({ note }) => note.trim())
    .map(({ date, note }) => passage(dayInWeek(date), note));
  return (
    (notes.length > 0 ? passages('Notes', spanWords(week), notes) : '') +
    week.chainAnalyses.map(chainAnalysis).join('')
  );
}
