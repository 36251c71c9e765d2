// Downloaded audio in Cache Storage. What a phone has in its bundle is fetched at launch and held in memory.
import { bundledSounds } from '@/services/device/bundledSounds';
import type { MediaCache } from '@/types/audio';

const cacheName = 'media';
const cache = () => caches.open(cacheName);
const addressOf = async (response: Response) => URL.createObjectURL(await response.blob());

export function createMediaCache(): MediaCache {
  const addresses = new Map<string, string>();
  const held = new Map(
    Object.values(bundledSounds).map((url) => [
      url,
      fetch(String(url), { priority: 'low' })
        .then(addressOf)
        .catch(() => undefined),
    ]),
  );

  return {
    bundled: async (sound) => (await held.get(bundledSounds[sound])) ?? bundledSounds[sound],
    names: async () => (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    remove: async (name) => void (await (await cache()).delete(`/${name}`)),
    clear: async () => void (await caches.delete(cacheName)),

    async source(name) {
      const stored = await caches.match(`/${name}`, { cacheName });
      if (!stored) throw new Error(`${name} is not in the cache.`);
      const address = addresses.get(name) ?? (await addressOf(stored));
      addresses.set(name, address);
      return address;
    },

    async download(name, { url, headers }, { signal, onProgress }) {
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}.`);
      const total = Number(response.headers.get('content-length') ?? Infinity);
      let received = 0;
      const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, onward) {
          onProgress((received += chunk.length) / total);
          onward.enqueue(chunk);
        },
      });
      // Cache Storage keeps nothing of a body that breaks off.
      await (
        await cache()
      ).put(
        `/${name}`,
        new Response(response.body.pipeThrough(counter), { headers: { 'content-type': 'audio/mp4' } }),
      );
      addresses.delete(name);
    },
  };
}
