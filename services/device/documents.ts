// Files for the share sheet. They live in the folder that expo-print writes to, so one delete clears them all.
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Documents, SharedDocument } from '@/types/documents';

const folder = () => new Directory(Paths.cache, 'Print');

const formats = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

// In points. iOS takes its margins from here, and Android from the page's CSS.
const letter = { width: 612, height: 792 };
const a4 = { width: 595, height: 842 };
const margins = { top: 36, right: 36, bottom: 36, left: 36 };
const paper = () => (['US', 'CA', 'MX', 'PH'].includes(getLocales()[0].regionCode ?? '') ? letter : a4);

// Android can close its sheet before the chosen app has read the file.
const readingTimeMs = Platform.OS === 'android' ? 60_000 : 0;
let pendingDiscard: ReturnType<typeof setTimeout> | undefined;

async function write({ name, type, content }: SharedDocument) {
  folder().create();
  const file = new File(folder(), `${name}.${type}`);
  if (type === 'csv') file.write(content);
  else await new File((await printToFileAsync({ html: content, margins, ...paper() })).uri).move(file);
  return file;
}

async function discardAll() {
  clearTimeout(pendingDiscard);
  if (folder().exists) folder().delete();
}

export const documents: Documents = {
  discardAll,
  async share(document) {
    await discardAll();
    try {
      await shareAsync((await write(document)).uri, formats[document.type]);
    } finally {
      pendingDiscard = setTimeout(discardAll, readingTimeMs);
    }
  },
};
