// Takes one session from Play to its log: fetches what is missing, starts the sitting, and changes its soundscape.
import { wallTimeOn } from '@middlewater/core/days';
import type { MediaId, SoundscapeId } from '@middlewater/core/media';
import { buildTimeline } from '@middlewater/core/meditationTimeline';
import { createStore } from 'zustand/vanilla';

import type { Library } from '@/services/media/library';
import { describeProblem } from '@/services/problems';
import type { RecordStore } from '@/services/records/store';
import type { MeditationSession } from '@/types/meditation';
import type { Services } from '@/types/services';

import { volumesFor, type Choices } from './choices';
import { createDeck, unload, type Loaded } from './deck';
import { keepLog } from './log';
import { startSitting, type Sitting } from './sitting';

interface PlayerState {
  sitting: Sitting | null;
  /** These two are what the sitting really has, which without a download can be less than was chosen. */
  soundscape: SoundscapeId | null;
  hasVoice: boolean;
  /** From 0 to 1 while a download is under way. */
  downloaded: number | null;
  problem: string | null;
}

const settled = { downloaded: null, problem: null };

export function createPlayer(
  services: Pick<Services, 'audio' | 'mediaCache' | 'clock' | 'crypto'>,
  library: Library,
  session: MeditationSession,
) {
  const { clock, crypto } = services;
  const deck = createDeck(services, library, session.id);
  const state = createStore<PlayerState>(() => ({
    sitting: null,
    soundscape: null,
    hasVoice: true,
    ...settled,
  }));
  let latest: AbortController | undefined;

  function cancel() {
    latest?.abort();
    state.setState(settled);
  }

  /** Only the latest request counts, so `proceed` must check the signal after it has waited. */
  async function afterFetching(ids: (MediaId | null)[], proceed: (signal: AbortSignal) => Promise<void>) {
    cancel();
    const { signal } = (latest = new AbortController());
    const report = (news: Partial<PlayerState>) => signal.aborted || state.setState({ ...settled, ...news });
    const wanted = ids.filter((id) => id !== null);
    try {
      if (wanted.length > 0)
        await library.fetch(wanted, { signal, onProgress: (downloaded) => report({ downloaded }) });
      await proceed(signal);
      report({});
    } catch (error) {
      report({ problem: describeProblem(error, "The sound couldn't start. Please try again.") });
    }
  }

  const changeSoundscape = (wanted: SoundscapeId | null) =>
    afterFetching([wanted], async (signal) => {
      const { soundscape, source } = await deck.loopFor(wanted);
      if (signal.aborted) return;
      state.getState().sitting?.changeLoop(source);
      state.setState({ soundscape });
    });

  /** The sitting goes on without a damaged file, and the next one downloads it again. */
  function onUnplayable(part: 'voice' | 'loop') {
    const damaged = part === 'voice' ? session.id : state.getState().soundscape;
    if (!damaged) return state.getState().sitting?.pause();
    library.forget(damaged).catch(() => undefined);
    if (part === 'voice') state.setState({ hasVoice: false });
    else void changeSoundscape(null);
  }

  function begin({ soundscape, ...tracks }: Loaded, choices: Choices, store: RecordStore | null) {
    state.getState().sitting?.end();
    const sitting = startSitting({
      timeline: buildTimeline(session, choices.minutes),
      tracks,
      volumes: volumesFor(session, choices),
      onUnplayable,
    });
    state.setState({ sitting, soundscape, hasVoice: tracks.voice !== null });
    if (!store) return;
    const date = wallTimeOn(clock).day;
    const log = { id: crypto.uuid(), sessionId: session.id, plannedMinutes: choices.minutes, date };
    keepLog(store, sitting, () => ({ ...log, soundscapeId: state.getState().soundscape }));
  }

  function startAfter(downloads: (MediaId | null)[], choices: Choices, store: RecordStore | null) {
    const waiting = deck.takeWaiting(choices.soundscape);
    return afterFetching(waiting ? [] : downloads, async (signal) => {
      const loaded = waiting ?? (await deck.load(choices.soundscape));
      if (signal.aborted) unload(loaded);
      else begin(loaded, choices, store);
    });
  }

  return {
    state,
    warmUp: deck.warmUp,
    changeSoundscape,
    /** Gives up a download, or a start that has not made a sound yet. */
    cancel,

    /** With no store, nothing is logged. */
    start: (choices: Choices, store: RecordStore | null) =>
      startAfter([session.id, choices.soundscape], choices, store),

    /** Plays whatever is on the phone already. */
    startWithoutDownload: (choices: Choices, store: RecordStore | null) => startAfter([], choices, store),

    /** Keeps it paused until the returned function is called, even when the phone resumes it after a call. */
    hold() {
      cancel();
      const { sitting } = state.getState();
      sitting?.pause();
      return sitting?.state.subscribe(({ phase }) => phase === 'playing' && sitting.pause());
    },

    stop() {
      cancel();
      state.getState().sitting?.end();
    },
  };
}
