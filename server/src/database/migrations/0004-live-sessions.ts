// Lets the statement that admits a request also check its session, so that the check costs no round trip.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    -- Gives the account back, or null once the session has ended. Null enters no account and counts no request.
    create function if_signed_in(account uuid, session uuid) returns uuid language plpgsql as $$
    declare
      named text := set_config('middlewater.account', account::text, true);
    begin
      if session is null then
        return account;
      end if;
      return (select account_id from sessions where account_id = account and id = session);
    end $$;
  `.execute(db);
}
