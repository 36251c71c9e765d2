// A revision that is given a new version keeps a note of its first, so that an edit of either is a plain edit.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`alter table mutations add first_version bigint`.execute(db);
}
