// A page for each week that holds something, and one line for each run of weeks that do not.
import { countDays } from '@middlewater/core/days';
import { html } from 'ghtml';

import { counted } from '@/services/wording';

import type { DiaryExport } from '../diaryExport';
import { actsAndPeaks } from './actsAndPeaks';
import { ownWords } from './ownWords';
import { page, spanWords, weekdayName } from './parts';
import type { Period } from './periods';
import { mostSkillRows, weekGrid } from './weekGrid';
import { skillsUsed } from '../skillsUsed';

const roomyRows = 23;

const holdsSomething = ({ entries, chainAnalyses }: Period) => entries.length + chainAnalyses.length > 0;

function weekPage(diary: DiaryExport, week: Period) {
  const { person, measures } = diary;
  const { entries } = week;
  const cards =
    entries.length > 0 ? [actsAndPeaks(measures, entries, weekdayName), weekGrid(diary, week)] : [];
  const rows =
    measures.length +
    Math.min(mostSkillRows, skillsUsed(entries).length) +
    entries.filter(({ note }) => note).length;
  return page(
    { isDense: rows > roomyRows },
    html`<header>
        <h2>${spanWords(week)}</h2>
        <p class="facts">
          <b><bdi>${person}</bdi></b> ${entries.length} of ${counted(countDays(week), 'day')} filled in
        </p>
      </header>
      !${[...cards, ownWords(week)]}`,
  );
}

function joinEmptyWeeks(weeks: readonly Period[]) {
  const joined: Period[] = [];
  for (const week of weeks) {
    const last = joined.at(-1);
    if (last && !holdsSomething(last) && !holdsSomething(week)) last.to = week.to;
    else joined.push({ ...week });
  }
  return joined;
}

const gapLine = (gap: Period) => html`<p class="gap"><b>${spanWords(gap)}:</b> no entries</p>`;

export const weekPages = (diary: DiaryExport, weeks: readonly Period[]) =>
  joinEmptyWeeks(weeks)
    .map((period) => (holdsSomething(period) ? weekPage(diary, period) : gapLine(period)))
    .join('');
