// A browser's stand-in for the share sheet: a download. A PDF comes as the page that a phone would print.
import type { Documents } from '@/types/documents';

const formats = {
  csv: { extension: 'csv', type: 'text/csv' },
  pdf: { extension: 'html', type: 'text/html' },
};

export const documents: Documents = {
  async share({ name, type, content }) {
    const href = URL.createObjectURL(new Blob([content], formats[type]));
    Object.assign(document.createElement('a'), {
      href,
      download: `${name}.${formats[type].extension}`,
    }).click();
    URL.revokeObjectURL(href);
  },
  async discardAll() {},
};
