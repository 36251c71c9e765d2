// The audio that the server offers at GET /media/:id, and which of it is free.
export const soundscapeIds = ['ocean', 'rain', 'nature', 'fire'] as const;
export type SoundscapeId = (typeof soundscapeIds)[number];

export const sessionIds = [
  'crisis-resilience',
  'daily-reset',
  'quick-breathing',
  'wise-mind',
  'body-scan',
  'riding-an-urge',
  'loving-kindness',
  'winding-down',
  'box-breathing',
] as const;
export type SessionId = (typeof sessionIds)[number];

export const mediaIds = [...soundscapeIds, ...sessionIds] as const;
export type MediaId = SoundscapeId | SessionId;

const freeMedia: readonly MediaId[] = ['ocean', 'crisis-resilience', 'daily-reset', 'quick-breathing'];

export function isFreeMedia(id: MediaId): boolean {
  return freeMedia.includes(id);
}
