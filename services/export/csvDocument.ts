// The diary as a spreadsheet: a row an entry, and a blank wherever something was not rated.
import { labelWithUnit, valueText, type Measure } from '@middlewater/core/diaryMeasures';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import Papa from 'papaparse';

import type { SharedDocument } from '@/types/documents';

import type { DiaryExport } from './diaryExport';
import { skillTitle } from './skillsUsed';

interface Column {
  heading: string;
  isOwn?: boolean;
  read(entry: DiaryEntry): string;
}

// Without it, Excel does not read the file as UTF-8.
const byteOrderMark = '\ufeff';

// Papa's own pattern lets through any formula that holds a line break, follows a space or has a full-width sign.
const formula = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

// Some spreadsheets split on these as well as on commas.
const holdsSeparator = (cell: string) => /[;\t]/.test(cell);

function yesOrNo(answer: boolean | undefined) {
  if (answer === undefined) return '';
  return answer ? 'Yes' : 'No';
}

function columnsFor(measure: Measure): Column[] {
  const { label, group, isOwn } = measure;
  const value: Column = {
    heading: labelWithUnit(measure),
    isOwn,
    read: (entry) => valueText(measure, entry),
  };
  const acted: Column = {
    heading: `${label}: acted on`,
    isOwn,
    read: (entry) => yesOrNo(measure.actedIn(entry)),
  };
  return group === 'urge' ? [value, acted] : [value];
}

/** A person may call a field "Date" or "Note". A program that reads columns by name would then lose one. */
function distinctHeadings(columns: readonly Column[]) {
  const taken = new Set(columns.filter(({ isOwn }) => !isOwn).map(({ heading }) => heading));
  return columns.map(({ heading, isOwn }) => {
    let distinct = heading;
    for (let copy = 2; isOwn && taken.has(distinct); copy += 1) distinct = `${heading} (${copy})`;
    taken.add(distinct);
    return distinct;
  });
}

export function csvDocument({ entries, measures, withNotes, fileName }: DiaryExport): SharedDocument {
  const columns: Column[] = [
    { heading: 'Date', read: ({ date }) => date },
    ...measures.flatMap(columnsFor),
    { heading: 'Skills used', read: ({ skillIds }) => skillIds.map(skillTitle).join('; ') },
    { heading: 'Crisis check-in', read: ({ crisisFlag }) => yesOrNo(crisisFlag) },
  ];
  if (withNotes) columns.push({ heading: 'Note', read: ({ note }) => note });

  const rows = [distinctHeadings(columns), ...entries.map((entry) => columns.map(({ read }) => read(entry)))];
  const table = Papa.unparse(rows, { newline: '\r\n', escapeFormulae: formula, quotes: holdsSeparator });
  return { name: fileName, type: 'csv', content: byteOrderMark + table };
}
