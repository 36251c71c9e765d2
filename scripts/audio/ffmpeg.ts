// Decoding, loudness metering and AAC encoding, all by ffmpeg.
import { spawnSync } from 'node:child_process';

import { sampleRate, type Signal } from './synth/signal';

function ffmpeg(args: string[], input?: Uint8Array) {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    input,
    maxBuffer: 2 ** 30,
  });
  if (result.status !== 0) throw new Error(`ffmpeg failed: ${result.stderr ?? result.error}`);
  return result;
}

const raw = (channelCount: number) => ['-f', 'f32le', '-ar', `${sampleRate}`, '-ac', `${channelCount}`];

function feed(channels: Signal[], args: string[]) {
  const frames = new Float32Array(channels.reduce((total, channel) => total + channel.length, 0));
  channels.forEach((channel, side) =>
    channel.forEach((sample, index) => (frames[index * channels.length + side] = sample)),
  );
  return ffmpeg([...raw(channels.length), '-i', '-', ...args], new Uint8Array(frames.buffer));
}

/** Follows the file's edit list, as players do, so the AAC encoder's priming samples are left out. */
export function decode(path: string, channelCount: number, filters = 'anull'): Signal[] {
  const { stdout } = ffmpeg(['-i', path, '-af', filters, ...raw(channelCount), '-']);
  const frames = new Float32Array(new Uint8Array(stdout).buffer);
  return Array.from({ length: channelCount }, (_, side) =>
    new Float32Array(frames.length / channelCount).map(
      (_, index) => frames[index * channelCount + side] ?? 0,
    ),
  );
}

export function decodeMono(path: string, filters?: string): Signal {
  const [signal] = decode(path, 1, filters);
  if (!signal?.length) throw new Error(`There is no sound in ${path}.`);
  return signal;
}

export function loudness(channels: Signal[]): { lufs: number; truePeak: number } {
  const log = `${feed(channels, ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']).stderr}`;
  const summary = log.slice(log.lastIndexOf('Summary'));
  return {
    lufs: Number(/I:\s+(\S+)/.exec(summary)?.[1]),
    truePeak: Number(/Peak:\s+(\S+)/.exec(summary)?.[1]),
  };
}

export function encode(
  path: string,
  channels: Signal[],
  { lufs, kbps, hz = sampleRate }: { lufs: number; kbps: number; hz?: number },
  options: string[] = [],
): void {
  const level = ['-af', `volume=${lufs - loudness(channels).lufs}dB`];
  // Noise substitution would swap the fine grain of rain for plain hiss.
  const codec = ['-c:a', 'aac', '-aac_pns', '0', '-b:a', `${kbps}k`, '-ar', `${hz}`];
  feed(channels, [...level, ...codec, ...options, '-bitexact', '-movflags', '+faststart', path]);
}
