// The tables, as the migrations leave them.
import type { Generated, Selectable } from 'kysely';

export interface Tables {
  installation: { wrapped_by: Buffer; wrapped_key: Buffer };
  accounts: {
    id: string;
    email_hash: Buffer;
    email: Buffer;
    wrapped_by: Buffer;
    wrapped_key: Buffer;
    created_at: Date;
    epoch: Generated<string>;
    last_version: Generated<number>;
    requests: Generated<number>;
    requests_reset_at: Generated<Date>;
    paid_until: Date | null;
    granted: Generated<boolean>;
    granted_until: Date | null;
  };
  records: {
    account_id: string;
    kind: string;
    key: string;
    version: number;
    mutation_id: string;
    updated_at: Date;
    supersedes: string[] | null;
    body: Buffer | null;
  };
  mutations: {
    account_id: string;
    kind: string;
    key: string;
    mutation_id: string;
    first_version: number | null;
  };
  sessions: { id: string; account_id: string; generation: number; token_hash: Buffer; expires_at: Date };
  subscriptions: { id_hash: Buffer; account_id: string; expires_at: Date; stated_at: Date };
  ticket_mail: { account_id: string; key: string; due_at: Generated<Date | null>; turn_at: Generated<Date> };
  sign_in_codes: { email_hash: Buffer; code_hash: Buffer; tries: number; expires_at: Date };
  code_requests: { subject_hash: Buffer; times: Date[] };
  deleted_accounts: { id_hash: Buffer };
}

export type AccountRow = Selectable<Tables['accounts']>;
export type RecordRow = Tables['records'];
