// expo-audio ships no test double. This one records calls, and `emit` sends a status event.
export const setAudioModeAsync = jest.fn(async () => undefined);

export const createAudioPlayer = jest.fn(() => {
  const listeners = new Set();
  const player = {
    paused: true,
    currentTime: 0,
    play: jest.fn(() => (player.paused = false)),
    pause: jest.fn(() => (player.paused = true)),
    seekTo: jest.fn(async () => undefined),
    replace: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    addListener: (_, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
    emit: (status) => listeners.forEach((listener) => listener(status)),
  };
  return player;
});
