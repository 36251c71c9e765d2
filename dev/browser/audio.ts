// The real adapter. In a browser expo-audio drops the promise of `play()`, which a quick pause or an autoplay rule rejects.
import { audio as realAudio } from '@/services/device/audio';
import type { AudioOutput } from '@/types/audio';

function excuseUnstartedPlay(event: PromiseRejectionEvent) {
  if (event.reason instanceof DOMException && event.reason.message.includes('play()')) event.preventDefault();
}

export const audio: AudioOutput = {
  ...realAudio,
  prepare() {
    addEventListener('unhandledrejection', excuseUnstartedPlay);
    return realAudio.prepare();
  },
};
