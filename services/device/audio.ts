// Sound through expo-audio. docs/audio.md says how its players behave on each platform.
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AudioOutput, Track, TrackStatus } from '@/types/audio';

import { onUnplugged } from './headphones';

// Anyone can read a lock screen, so it never names the session.
const nowPlaying = { title: 'Quiet time', artist: 'Middlewater' };
// A sitting paused under Crisis must take the lock screen back from the crisis meditation.
let onLockScreen: AudioPlayer | undefined;

function trackOf(player: AudioPlayer): Track {
  let onStatus: ((status: TrackStatus) => void) | undefined;
  let latest: TrackStatus | undefined;
  const updates = player.addListener('playbackStatusUpdate', (event) => {
    // Android calls a player paused while it loads.
    if (event.isBuffering && !event.error) return;
    // An event can wait in a queue, so these are read afresh.
    const present = { at: performance.now() / 1000, playing: !player.paused, position: player.currentTime };
    latest = { ...present, duration: event.duration, finished: event.didJustFinish, failed: !!event.error };
    onStatus?.(latest);
  });
  const stopWatching = onUnplugged(() => player.pause());
  return {
    listen(listener) {
      onStatus = listener;
      // A file that would not load said so once, perhaps before anyone listened.
      if (latest?.failed) void Promise.resolve(latest).then(listener);
    },
    play: () => player.play(),
    pause: () => player.pause(),
    // With no tolerances given, iOS may land anywhere.
    seek: (seconds) => player.seekTo(seconds, 0, 0),
    setVolume: (volume) => void (player.volume = volume),
    replace(source) {
      const { loop, volume } = player;
      player.replace(source);
      // A browser forgets both.
      Object.assign(player, { loop, volume });
    },
    release() {
      updates.remove();
      stopWatching();
      // Only a pause gives the audio session back to other apps.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audio: AudioOutput = {
  prepare: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),

  // Otherwise a cue that ends just as the loop comes round could close iOS's audio session.
  open: (source) => trackOf(createAudioPlayer(source, { keepAudioSessionActive: true })),

  openLoop(source) {
    const player = createAudioPlayer(source, { updateInterval: 200 });
    player.loop = true;
    return {
      ...trackOf(player),
      play() {
        player.play();
        // As a live stream it has no scrubber, which would show the loop's length and not the sitting's.
        if (onLockScreen !== player) player.setActiveForLockScreen(true, nowPlaying, { isLiveStream: true });
        onLockScreen = player;
      },
    };
  },
};
