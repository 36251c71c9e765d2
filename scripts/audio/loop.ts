// Encodes a loop so that it is still seamless once decoded.
import { decode, encode } from './ffmpeg';
import type { Sound } from './files';
import { seam } from './measure';
import { sampleRate, toSamples, type Signal } from './synth/signal';

export const aacFrame = 1024;
const cutsToTry = 40;
const cleanClickDb = 6;

/** The two ends are rounded off differently, which can leave a tick. The cut moves on until they meet. */
export function encodeLoop(path: string, channels: Signal[], sound: Sound): void {
  for (let frame = 0; frame < cutsToTry; frame++) {
    encodeFrom(frame, path, channels, sound);
    if (decode(path, channels.length).every((channel) => seam(channel).click <= cleanClickDb)) return;
  }
  throw new Error(`${path} clicks wherever it is cut. Give it a higher bit rate.`);
}

/**
 * AAC frames overlap, so the encoder is given the loop's own end before it and its start after it.
 * The edit list hides the first, and the frame count cuts off the second.
 */
function encodeFrom(frame: number, path: string, channels: Signal[], sound: Sound): void {
  const first = (frame - 1) * aacFrame;
  const wrapped = channels.map((loop) =>
    new Float32Array(loop.length + 4 * aacFrame).map(
      (_, index) => loop.at((first + index) % loop.length) ?? 0,
    ),
  );
  const hideLeadIn = ['-output_ts_offset', `${-aacFrame / sampleRate}`];
  // Two frames come before the loop: the encoder's priming, and the lead-in.
  const stopAtEnd = ['-frames:a', `${toSamples(sound.seconds) / aacFrame + 2}`];
  // These keep birdsong and drops closer to the original than the encoder's defaults do.
  const coder = ['-aac_coder', 'fast', '-aac_is', '0', '-cutoff', `${sound.kbps * 105}`];
  encode(path, wrapped, sound, [...hideLeadIn, ...stopAtEnd, ...coder]);
}
