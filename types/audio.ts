// Playing sound, and keeping its files on the phone.

/** A file's address, or the number that the bundler gives an asset. */
export type AudioSource = string | number;

export interface TrackStatus {
  /** Seconds, on a clock that nobody can set. */
  at: number;
  playing: boolean;
  /** Seconds into the file. A loop starts again from 0. */
  position: number;
  duration: number;
  finished: boolean;
  failed: boolean;
}

export interface Track {
  /** Hears regularly while it plays, screen on or off, and whenever anything starts or stops it. */
  listen(onStatus: (status: TrackStatus) => void): void;
  /** Throws when the phone refuses, as iOS does during a call. */
  play(): void;
  pause(): void;
  seek(seconds: number): Promise<void>;
  /** From 0 to 1. */
  setVolume(volume: number): void;
  replace(source: AudioSource): void;
  release(): void;
}

export interface AudioOutput {
  /** Must finish before anything plays. */
  prepare(): Promise<void>;
  open(source: AudioSource): Track;
  /** A track that repeats, keeps the app running in the background, and answers to the lock screen. */
  openLoop(source: AudioSource): Track;
}

export type BundledSound = 'bell' | 'room-tone' | 'crisis-resilience';

export interface Transfer {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface MediaCache {
  bundled(sound: BundledSound): Promise<AudioSource>;
  names(): Promise<string[]>;
  source(name: string): Promise<AudioSource>;
  /** The name appears only once the file is whole. */
  download(
    name: string,
    from: { url: string; headers: Record<string, string> },
    transfer: Transfer,
  ): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
