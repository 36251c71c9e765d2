// One sitting's sound. It has no timer: the loop's status events move it on, so it runs with the screen locked.
// Whatever pauses the loop, be it a call or the lock screen's button, pauses the sitting.
import { heardBetween, type LoopReading } from '@middlewater/core/listening';
import { fadeAt, type Timeline } from '@middlewater/core/meditationTimeline';
import { createStore } from 'zustand/vanilla';

import type { AudioSource, Track, TrackStatus } from '@/types/audio';

import { createNarrator } from './narrator';

/** Each from 0 to 1. */
export type Volumes = Record<'voice' | 'loop' | 'bell', number>;

interface SittingState {
  /** 'refused' is a pause that the phone insists on. */
  phase: 'playing' | 'paused' | 'refused' | 'over';
  /** Seconds really played. */
  elapsed: number;
}

export interface Tracks {
  loop: Track;
  bell: Track;
  voice: Track | null;
}

interface Plan {
  timeline: Timeline;
  tracks: Tracks;
  volumes: Volumes;
  onUnplayable(part: 'voice' | 'loop'): void;
}

/** The fade begins this far in, so that Play is heard at once. */
const fadeHeadStart = 1;
/** Ends the sound even if the bell never says that it has finished. */
const longestRingSeconds = 30;

function tryToPlay(track: Track) {
  try {
    track.play();
    return true;
  } catch {
    return false;
  }
}

export function startSitting(plan: Plan) {
  const { timeline, onUnplayable } = plan;
  const { loop, bell, voice } = plan.tracks;
  const narrator = voice && createNarrator(voice, timeline);
  const state = createStore<SittingState>(() => ({ phase: 'paused', elapsed: 0 }));
  const isOver = () => state.getState().phase === 'over';
  let { volumes } = plan;
  let lastHeard: LoopReading | undefined;
  let rungFor = 0;
  let isReleased = false;

  function follow({ playing, duration, failed, ...reading }: TrackStatus) {
    const heard = lastHeard ? heardBetween(lastHeard, reading, duration) : 0;
    lastHeard = playing ? reading : undefined;
    if (isOver()) return ringOut(playing, heard);
    if (failed) return onUnplayable('loop');
    if (!playing && state.getState().phase === 'refused') return;

    const elapsed = Math.min(timeline.bellAt, state.getState().elapsed + heard);
    const isTime = elapsed === timeline.bellAt;
    moveTo(isTime ? 'over' : playing ? 'playing' : 'paused', elapsed);
    fade();
    if (isTime && !tryToPlay(bell)) end();
    if (state.getState().phase === 'playing') narrator?.follow(elapsed);
  }

  /** The loop runs on in silence under the bell, or the phone would suspend the app half way through it. */
  function ringOut(playing: boolean, heard: number) {
    rungFor += heard;
    if (!playing || rungFor > longestRingSeconds) end();
  }

  function moveTo(phase: SittingState['phase'], elapsed = state.getState().elapsed) {
    // Also on resuming: after a call, the phone restarts the voice by itself.
    if (phase !== state.getState().phase) narrator?.hush();
    state.setState({ phase, elapsed });
  }

  function fade() {
    loop.setVolume(volumes.loop * fadeAt(timeline, Math.max(fadeHeadStart, state.getState().elapsed)));
  }

  function setVolumes(next: Volumes) {
    if (isOver()) return;
    volumes = next;
    fade();
    narrator?.setVolume(volumes.voice);
    bell.setVolume(volumes.bell);
  }

  function play() {
    if (!isOver()) moveTo(tryToPlay(loop) ? 'playing' : 'refused');
  }

  function end() {
    if (isReleased) return;
    isReleased = true;
    moveTo('over');
    for (const part of [narrator, bell, loop]) part?.release();
  }

  loop.listen(follow);
  bell.listen(({ finished }) => finished && end());
  voice?.listen(({ failed }) => failed && onUnplayable('voice'));
  setVolumes(volumes);
  play();

  return {
    state,
    timeline,
    play,
    end,
    setVolumes,

    pause() {
      if (isOver()) return;
      loop.pause();
      moveTo('paused');
    },

    changeLoop(source: AudioSource) {
      if (isOver()) return;
      lastHeard = undefined;
      loop.replace(source);
      if (state.getState().phase === 'playing') play();
    },
  };
}

export type Sitting = ReturnType<typeof startSitting>;
