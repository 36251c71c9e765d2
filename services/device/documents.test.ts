import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const folder = () => new Directory(Paths.cache, 'Print');

printToFileAsync.mockImplementation(async ({ html }) => {
  const printed = new File(folder(), 'random.pdf');
  printed.write(`printed ${html}`);
  return printed;
});

it.each([
  ['csv', 'text/csv', 'words'],
  ['pdf', 'application/pdf', 'printed words'],
])('shares a %s under its own name, and leaves no file behind', async (type, mimeType, text) => {
  let shared;
  shareAsync.mockImplementation(async (uri, options) => {
    shared = { ...options, name: new File(uri).name, text: await new File(uri).text() };
  });
  await documents.share({ name: 'middlewater', type, content: 'words' });
  expect(shared).toMatchObject({ name: `middlewater.${type}`, mimeType, text });
  jest.runAllTimers();
  expect(folder().exists).toBe(false);
});

it('leaves no file behind when the sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('No app can take it'));
  await expect(documents.share({ name: 'middlewater', type: 'csv', content: 'words' })).rejects.toThrow(
    'No app',
  );
  jest.runAllTimers();
  expect(folder().exists).toBe(false);
});
