// Shared files, and printing a PDF's page as a phone would.
import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { tap } from './gestures';

export async function share(phone: Page, button: string) {
  const [file] = await Promise.all([phone.waitForEvent('download'), tap(phone, button)]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}

/** Leaves the content on the printer's page. With PICTURES=<folder> it also keeps the PDF. */
export async function countPages(printer: Page, content: string, format: 'A4' | 'Letter', name: string) {
  await printer.setContent(content);
  const path = process.env.PICTURES && `${process.env.PICTURES}/${name}-${format}.pdf`;
  return (await printer.pdf({ format, path })).toString('latin1').match(/\/Type\s*\/Page\b/g)?.length;
}

/** The cells of a table's row, by its heading. */
export const cellsOf = (part: Locator, name: string) =>
  part.getByRole('rowheader', { name, exact: true }).locator('..').getByRole('cell');
