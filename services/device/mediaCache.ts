// Downloaded audio, in the document directory, which the phone never empties by itself.
import { Directory, File, Paths } from 'expo-file-system';

import type { MediaCache } from '@/types/audio';

import { bundledSounds } from './bundledSounds';

const folder = () => new Directory(Paths.document, 'media');
const file = (name: string) => new File(folder(), name);

async function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const mediaCache: MediaCache = {
  bundled: async (sound) => bundledSounds[sound],
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  source: async (name) => file(name).uri,
  remove: (name) => discard(file(name)),
  clear: () => discard(folder()),

  async download(name, { url, headers }, { signal, onProgress }) {
    folder().create({ idempotent: true });
    const partName = `${name}.part`;
    try {
      const whole = await File.downloadFileAsync(url, file(partName), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      whole.rename(name);
    } finally {
      await discard(file(partName));
    }
  },
};
