// The first page: who and when, acts and peak urges, averages, skills, and how to read the rest.
import { countDays } from '@middlewater/core/days';
import { html } from 'ghtml';

import { counted, formatDay } from '@/services/wording';

import type { DiaryExport } from '../diaryExport';
import { skillsUsed } from '../skillsUsed';
import { actsAndPeaks } from './actsAndPeaks';
import { averagesTable } from './averagesTable';
import { dayInYear, page, spanWords } from './parts';
import type { Period } from './periods';
import { gridKey } from './weekGrid';

const mostSkills = 6;
const roomyRows = 13;

function mostUsedSkills({ entries }: DiaryExport) {
  const skills = skillsUsed(entries);
  const daysWithOne = entries.filter(({ skillIds }) => skillIds.length > 0).length;
  const tally = `${counted(skills.length, 'skill')} in all, on ${daysWithOne} of ${counted(entries.length, 'filled day')}`;
  const items = skills
    .slice(0, mostSkills)
    .map(
      ({ title, days }) => html`<li>${title} <span class="soft">${counted(days.length, 'day')}</span></li>`,
    );
  return html`<section class="skills" aria-label="Most used skills">
    <h3 class="ruled">Most used skills <small>${skills.length > 0 ? tally : ''}</small></h3>
    <ul>
      !${skills.length > 0 ? items : '<li>None recorded</li>'}
    </ul>
  </section>`;
}

function about({ withNotes, withChainAnalyses, madeOn }: DiaryExport) {
  const fate = (isIncluded: boolean) => (isIncluded ? 'are included' : 'were left out');
  return html`<footer>
    <h3 class="ruled">Reading the weekly pages</h3>
    !${gridKey}
    <p>
      <b>Everything here is self-reported.</b> It is not an assessment, and nobody monitors the entries.
      Scales run from 0 (none) to 5 (extreme). Averages leave out days that were not rated. For a yes/no
      question, <q>5 of 7</q> means yes on five of the seven days answered. Notes ${fate(withNotes)}. Chain
      analyses ${fate(withChainAnalyses)}. Made with Middlewater, a self-help app, on
      ${formatDay(madeOn, 'full')}.
    </p>
  </footer>`;
}

export function summaryPage(diary: DiaryExport, weeks: readonly Period[]) {
  const { person, range, entries, measures } = diary;
  return page(
    { isDense: measures.length > roomyRows },
    html`<header>
        <div>
          <p class="eyebrow">Diary card summary</p>
          <h1><bdi>${person}</bdi></h1>
        </div>
        <p class="facts">
          <b>${spanWords(range)}</b> ${entries.length} of ${counted(countDays(range), 'day')} filled in
        </p>
      </header>
      !${[actsAndPeaks(measures, entries, dayInYear), averagesTable(diary, weeks), mostUsedSkills(diary), about(diary)]}`,
  );
}
