// Opens a session's tracks from what is on the phone, ahead of Play where it can, so that sound follows the tap.
import type { SessionId, SoundscapeId } from '@middlewater/core/media';

import type { Library } from '@/services/media/library';
import type { Services } from '@/types/services';

import type { Tracks } from './sitting';

export interface Loaded extends Tracks {
  /** Null too when the one that was wanted is not on the phone. */
  soundscape: SoundscapeId | null;
}

export const unload = ({ loop, bell, voice }: Loaded) =>
  [loop, bell, voice].forEach((track) => track?.release());

export function createDeck(
  { audio, mediaCache }: Pick<Services, 'audio' | 'mediaCache'>,
  library: Library,
  sessionId: SessionId,
) {
  let waiting: Loaded | undefined;

  /** With nothing playing, a locked phone would suspend the app between cues. So "None" is a faint room tone. */
  async function loopFor(soundscape: SoundscapeId | null) {
    const source = soundscape && (await library.find(soundscape).catch(() => null));
    return source
      ? { soundscape, source }
      : { soundscape: null, source: await mediaCache.bundled('room-tone') };
  }

  async function load(wanted: SoundscapeId | null): Promise<Loaded> {
    const [{ soundscape, source }, voice, bell] = await Promise.all([
      loopFor(wanted),
      library.find(sessionId),
      mediaCache.bundled('bell'),
      audio.prepare(),
    ]);
    return {
      soundscape,
      loop: audio.openLoop(source),
      bell: audio.open(bell),
      voice: voice === null ? null : audio.open(voice),
    };
  }

  function takeWaiting(wanted: SoundscapeId | null) {
    if (waiting?.soundscape !== wanted) return undefined;
    const taken = waiting;
    waiting = undefined;
    return taken;
  }

  /** Keeps tracks waiting, if none needs a download, until the returned function is called. */
  function warmUp(wanted: SoundscapeId | null) {
    let isWanted = true;
    function keep(loaded: Loaded) {
      if (isWanted && loaded.voice && loaded.soundscape === wanted) waiting = loaded;
      else unload(loaded);
    }
    // Play tries again, and reports the failure.
    load(wanted).then(keep, () => undefined);
    return () => {
      isWanted = false;
      const unused = takeWaiting(wanted);
      if (unused) unload(unused);
    };
  }

  return { loopFor, load, warmUp, takeWaiting };
}
