// What the chosen days hold, and sharing it as a file.
import { useState } from 'react';

import { useFirstDownload } from '@/components/data/useFirstDownload';
import { useHistoryLoaded } from '@/components/data/useHistoryLoaded';
import { useProfile } from '@/components/data/useProfile';
import { useRecords } from '@/components/data/useRecords';
import { useToday } from '@/components/data/useToday';
import { useOwnFields } from '@/components/diary/useMeasures';
import { useServices } from '@/components/shell/ServicesContext';
import { useAction } from '@/components/ui/useAction';
import { csvDocument } from '@/services/export/csvDocument';
import { diaryExport, type ExportChoices } from '@/services/export/diaryExport';
import { pdfDocument } from '@/services/export/pdfDocument';

const makers = { CSV: csvDocument, PDF: pdfDocument };
export type Format = keyof typeof makers;

const failure = 'Sharing failed. Check for free space and try again.';

export function useExport(choices: ExportChoices) {
  const { documents, whenPainted } = useServices();
  const today = useToday();
  const profile = useProfile();
  const fields = useOwnFields();
  const entries = useRecords('diary', choices.range).map(({ data }) => data);
  const chainAnalyses = useRecords('chain-analyses', choices.range).map(({ data }) => data);
  const isLoaded = useHistoryLoaded();
  const isWhole = useFirstDownload() === null && isLoaded;
  const [latest, setLatest] = useState<Format>();

  const sharing = useAction(async (format: Format) => {
    setLatest(format);
    // Making the file holds the thread, so the busy state has to be on screen first.
    await whenPainted();
    await documents.share(
      makers[format](diaryExport({ entries, chainAnalyses, fields, profile }, choices, today)),
    );
  });

  const hasEntries = entries.length > 0;
  const hasChainAnalyses = choices.withChainAnalyses && chainAnalyses.length > 0;
  return {
    isWhole,
    counts: { entries: entries.length, chainAnalyses: chainAnalyses.length },
    canShare: { CSV: isWhole && hasEntries, PDF: isWhole && (hasEntries || hasChainAnalyses) },
    making: sharing.busy ? latest : undefined,
    problem: sharing.problem && failure,
    share: sharing.run,
  };
}

export type Exporting = ReturnType<typeof useExport>;
