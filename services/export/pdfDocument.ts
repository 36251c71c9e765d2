// The diary for a therapist to read: a summary, then a page a week.
import { printedPage } from '@/services/printedPage';
import type { SharedDocument } from '@/types/documents';

import type { DiaryExport } from './diaryExport';
import { weeksIn } from './pdf/periods';
import { styles } from './pdf/styles';
import { summaryPage } from './pdf/summaryPage';
import { weekPages } from './pdf/weekPages';

export function pdfDocument(diary: DiaryExport): SharedDocument {
  const weeks = weeksIn(diary);
  const content = printedPage(styles, summaryPage(diary, weeks) + weekPages(diary, weeks));
  return { name: diary.fileName, type: 'pdf', content };
}
