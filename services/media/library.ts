// The sessions' and soundscapes' audio: which of it is on this phone, and fetching the rest once.
import { mediaIds, type MediaId } from '@middlewater/core/media';

import { findMeditation } from '@/content/meditations';
import { hasCode } from '@/services/api/ApiError';
import { ExplainedError } from '@/services/problems';
import type { Session } from '@/services/session/session';
import type { Transfer } from '@/types/audio';
import type { Services } from '@/types/services';

const bundledId = 'crisis-resilience';
// Every meditation screen asks for all of these as it opens.
const digests = new Map<MediaId, string>();

export function createLibrary(
  { mediaCache, crypto }: Pick<Services, 'mediaCache' | 'crypto'>,
  { authorise }: Pick<Session, 'authorise'>,
) {
  /** A voice is named after its cue table, so that an update never seeks in an older recording. */
  async function nameOf(id: MediaId) {
    const table = findMeditation(id)?.voice;
    if (table && !digests.has(id)) digests.set(id, await crypto.digest(JSON.stringify(table)));
    // iOS picks the decoder by extension.
    return [id, digests.get(id)?.slice(0, 12), 'm4a'].filter(Boolean).join('.');
  }

  async function missing(ids: readonly MediaId[] = mediaIds) {
    const [stored, wanted] = await Promise.all([mediaCache.names(), Promise.all(ids.map(nameOf))]);
    return ids.filter((id, place) => id !== bundledId && !stored.some((name) => name === wanted[place]));
  }

  const requestFor = (id: MediaId) =>
    authorise(`/media/${id}`).catch((error: unknown) => {
      throw hasCode(error, 'offline') ? new ExplainedError('Download needs a connection.') : error;
    });

  /** Removes every version of it. */
  async function forget(id: MediaId) {
    const versions = (await mediaCache.names()).filter((name) => name.startsWith(`${id}.`));
    await Promise.all(versions.map(mediaCache.remove));
  }

  async function download(id: MediaId, transfer: Transfer) {
    transfer.onProgress(0);
    const request = await requestFor(id);
    await forget(id);
    await mediaCache.download(await nameOf(id), request, transfer).catch(async () => {
      // A failed download doesn't say why. Asking the server again shows whether the connection has gone.
      if (!transfer.signal.aborted) await requestFor(id);
      throw new ExplainedError(
        "The download didn't finish. Check that this phone has some free space, and try again.",
      );
    });
  }

  return {
    missing,
    forget,

    /** Null unless it is on this phone. */
    async find(id: MediaId) {
      if (id === bundledId) return mediaCache.bundled(id);
      return (await missing([id])).length > 0 ? null : mediaCache.source(await nameOf(id));
    },

    /** Downloads those that are missing. With none missing it reports no progress and needs no network. */
    async fetch(ids: readonly MediaId[], { signal, onProgress }: Transfer) {
      const needed = await missing(ids);
      for (const [done, id] of needed.entries()) {
        await download(id, { signal, onProgress: (part) => onProgress((done + part) / needed.length) });
      }
    },
  };
}

export type Library = ReturnType<typeof createLibrary>;
