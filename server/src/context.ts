// What an entry point hands to the server, and what every feature then works with.
import type { Tokens } from './auth/tokens';
import type { Database } from './database/connect';
import type { Keyring } from './encryption/keyring';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  replyTo?: string;
  messageId?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

/** What a store says of one subscription. */
export interface Purchase {
  /** Stays the same through renewals. */
  subscriptionId: string;
  expiresAt: Date;
  /** When the store said so. Its latest word stands, in whatever order receipts arrive. */
  statedAt: Date;
}

export interface PurchaseVerifier {
  /** Null for a receipt that the store disowns. Rejects when the store can't be asked. */
  verify(receipt: string): Promise<Purchase | null>;
}

export const defaultRateLimits = { codesPerAddress: 5, codesPerNetwork: 100, requestsPerMinute: 6000 };
export type RateLimits = typeof defaultRateLimits;

/** All that an operator's command needs. */
export interface Storage {
  db: Database;
  keyring: Keyring;
  clock: Clock;
}

export interface Context extends Storage {
  mailer: Mailer;
  purchases?: PurchaseVerifier;
  tokens: Tokens;
  rateLimits: RateLimits;
  mediaDir: string;
  supportEmail: string;
}

export const systemClock: Clock = { now: () => new Date() };
