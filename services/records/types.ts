// Records as the phone keeps them, and as screens see them.
import type { DataOf, Kind } from '@middlewater/core/records/kinds';
import type { ServerRecord, Write } from '@middlewater/core/records/wire';

export type SyncState = 'pending' | 'synced' | 'conflict' | 'refused';

export interface Held<K extends Kind = Kind> {
  key: string;
  data: DataOf<K>;
  updatedAt: string;
  syncState: SyncState;
  /** Why the server refused it, in words fit to show. */
  refusal?: string;
}

/** A version that lost to another phone's. */
export interface Replaced<K extends Kind = Kind> {
  id: string;
  /** The key of the entry that it was a version of. */
  key: string;
  data: DataOf<K>;
  updatedAt: string;
  seen: boolean;
}

/** The kind is a plain string, since a newer app may have added kinds. */
export interface Address {
  kind: string;
  key: string;
}

export type QueuedWrite = Write & { writtenHere?: boolean };

export interface OutboxEntry extends Address {
  /** The newest revision, which is the one shown. */
  write: QueuedWrite;
  /** What the server must get first, oldest first. */
  earlier: QueuedWrite[];
  refusal?: string;
}

export type ReplicaRecord = ServerRecord & { writtenHere?: boolean; seenHere?: boolean };
