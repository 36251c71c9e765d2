// A ticket keeps the time of its turn after it is mailed, since that paces the account's later tickets.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    alter table ticket_mail add column turn_at timestamptz not null default 'epoch';
    create index ticket_mail_turns on ticket_mail (account_id, turn_at);
  `.execute(db);
}
