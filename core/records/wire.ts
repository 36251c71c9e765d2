// Records as they travel between a phone and the server.
import { z } from 'zod';

import { instant, uuid } from '../fields';

export const longestLineage = 100;

const revision = z.object({
  mutationId: uuid,
  updatedAt: instant,
  /** Null deletes. */
  data: z.looseObject({}).nullable(),
  /**
   * The revisions that the person had in front of them, newest last. For a deletion, the Replaced versions too.
   * Unlike a version number, it still means something after the server is restored from a backup.
   */
  supersedes: z.array(uuid).max(longestLineage).optional(),
});
export type Revision = z.infer<typeof revision>;

export const write = revision.extend({ baseVersion: z.int().min(0) });
export type Write = z.infer<typeof write>;

export const serverRecord = revision
  .extend({ kind: z.string(), key: z.string(), version: z.int().min(1) })
  .loose();
export type ServerRecord = z.infer<typeof serverRecord>;

export const writeAnswer = z.object({ record: serverRecord, replaced: revision.nullable() });
export type WriteAnswer = z.infer<typeof writeAnswer>;

export const syncPage = z.object({
  records: z.array(serverRecord),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  /** How far through the account this page ends, from 0 to 1. */
  progress: z.number().optional(),
});
export type SyncPage = z.infer<typeof syncPage>;
