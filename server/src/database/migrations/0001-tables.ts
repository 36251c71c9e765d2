// The tables, with row-level security forced on each one that holds an account's rows.
import { sql, type Kysely } from 'kysely';

const accountColumns = {
  accounts: 'id',
  records: 'account_id',
  mutations: 'account_id',
  sessions: 'account_id',
  subscriptions: 'account_id',
  ticket_mail: 'account_id',
};

export async function up(db: Kysely<unknown>) {
  await sql`
    -- One row: the key that addresses are looked up with.
    create table installation (
      only_row boolean primary key default true check (only_row),
      wrapped_by bytea not null,
      wrapped_key bytea not null
    );

    -- Every request updates its account's row. Spare room in each page keeps that from touching an index.
    create table accounts (
      id uuid primary key,
      email_hash bytea not null unique,
      email bytea not null,
      wrapped_by bytea not null,
      wrapped_key bytea not null,
      created_at timestamptz not null,
      epoch uuid not null default gen_random_uuid(),
      last_version bigint not null default 0,
      requests integer not null default 0,
      requests_reset_at timestamptz not null default 'epoch',
      paid_until timestamptz,
      granted boolean not null default false,
      granted_until timestamptz
    ) with (fillfactor = 70);

    create table records (
      account_id uuid not null references accounts on delete cascade,
      kind text collate "C" not null,
      key text collate "C" not null,
      version bigint not null,
      mutation_id text not null,
      updated_at timestamptz not null,
      supersedes text[],
      body bytea,
      primary key (account_id, kind, key)
    );
    create index records_in_order on records (account_id, version);
    -- Ciphertext does not compress.
    alter table records alter body set storage external;

    create table mutations (
      account_id uuid not null references accounts on delete cascade,
      mutation_id uuid not null,
      kind text collate "C" not null,
      key text collate "C" not null,
      primary key (account_id, mutation_id, kind, key)
    );

    create table sessions (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      generation integer not null,
      token_hash bytea not null,
      expires_at timestamptz not null,
      primary key (account_id, id)
    );
    create index sessions_by_expiry on sessions (expires_at);

    create table subscriptions (
      id_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null,
      stated_at timestamptz not null
    );
    create index subscriptions_by_account on subscriptions (account_id);

    -- A ticket that has been mailed keeps its row, with no due time, so that an edit can't mail it again.
    create table ticket_mail (
      account_id uuid not null references accounts on delete cascade,
      key text collate "C" not null,
      due_at timestamptz default now(),
      primary key (account_id, key)
    );
    create index ticket_mail_due on ticket_mail (due_at) where due_at is not null;

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      tries integer not null,
      expires_at timestamptz not null
    );

    create table code_requests (subject_hash bytea primary key, times timestamptz[] not null);

    create table deleted_accounts (id_hash bytea primary key);
  `.execute(db);

  for (const [table, column] of Object.entries(accountColumns)) {
    await sql`
      alter table ${sql.table(table)} enable row level security, force row level security;
      create policy own_rows on ${sql.table(table)} using (
        ${sql.ref(column)} = nullif(current_setting('middlewater.account', true), '')::uuid
        or current_setting('middlewater.scope', true) = 'all'
      );
    `.execute(db);
  }
}
