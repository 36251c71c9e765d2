// Sound through expo-audio. docs/audio.md says how its players behave on each platform.
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AudioOutput, StatusListener, Track } from '@/types/audio';

// Anyone can read a lock screen, so it never names the session.
const nowPlaying = { title: 'Quiet time', artist: 'Middlewater' };

function trackOf(player: AudioPlayer, onStatus: StatusListener): Track {
  const updates = player.addListener(
    'playbackStatusUpdate',
    ({ isBuffering, duration, didJustFinish, error }) => {
      // Android calls a player paused while it loads.
      if (isBuffering && !error) return;
      // An event can wait in a queue, so these are read afresh.
      const present = { at: performance.now() / 1000, playing: !player.paused, position: player.currentTime };
      onStatus({ ...present, duration, finished: didJustFinish, failed: !!error });
    },
  );
  return {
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
  open: (source, onStatus) => trackOf(createAudioPlayer(source, { keepAudioSessionActive: true }), onStatus),

  openLoop(source, onStatus) {
    const player = createAudioPlayer(source, { updateInterval: 200 });
    player.loop = true;
    // As a live stream it has no scrubber, which would show the loop's length and not the sitting's.
    player.setActiveForLockScreen(true, nowPlaying, { isLiveStream: true });
    return trackOf(player, onStatus);
  },
};
