import { File } from 'expo-file-system';

import { mediaCache } from './mediaCache';

const from = { url: 'https://api.test/media/rain', headers: { authorization: 'Bearer token' } };
const transfer = () => ({ signal: new AbortController().signal, onProgress: jest.fn() });

it('Scenario 19: a download that stops half way caches nothing, and the next try works', async () => {
  let namesHalfWay;
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, file) => {
    file.write('half');
    namesHalfWay = await mediaCache.names();
    throw new Error('The connection was lost');
  });
  await expect(mediaCache.download('rain.m4a', from, transfer())).rejects.toThrow('lost');
  expect(namesHalfWay).toEqual(['rain.m4a.part']);
  expect(await mediaCache.names()).toEqual([]);

  const second = transfer();
  await mediaCache.download('rain.m4a', from, second);
  expect(second.onProgress).toHaveBeenLastCalledWith(1);
  expect(await mediaCache.names()).toEqual(['rain.m4a']);
  expect(await new File(await mediaCache.source('rain.m4a')).text()).toContain(from.url);

  await mediaCache.clear();
  expect(await mediaCache.names()).toEqual([]);
});
