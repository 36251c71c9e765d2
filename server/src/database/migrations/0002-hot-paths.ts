// Two functions, so that an idle sync and a plain edit each take one round trip.
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await sql`
    -- Names the account for row-level security, locks its row, counts requests and takes version numbers.
    create function enter_account(account uuid, moment timestamptz, new_requests integer, new_versions integer)
    returns accounts language plpgsql as $$
    declare
      entered accounts;
      named text := set_config('middlewater.account', account::text, true);
    begin
      update accounts set
        last_version = last_version + new_versions,
        requests = new_requests + case when requests_reset_at > moment then requests else 0 end,
        requests_reset_at =
          case when requests_reset_at > moment then requests_reset_at else moment + interval '1 minute' end
      where id = account
      returning * into entered;
      return entered;
    end $$;

    -- Stores a write that conflicts with nothing, and returns its version. Otherwise it changes nothing,
    -- returns null, and leaves the decision to the server.
    create function write_if_current(
      account uuid, moment timestamptz, most_requests float, base_version bigint,
      new_kind text, new_key text, new_mutation text, new_stamp timestamptz, new_supersedes text[], new_body bytea
    ) returns bigint language plpgsql as $$
    declare
      entered accounts := enter_account(account, moment, 1, 1);
    begin
      if entered.requests <= most_requests then
        insert into mutations values (account, new_mutation::uuid, new_kind, new_key) on conflict do nothing;
        if found then
          insert into records
          values (account, new_kind, new_key, entered.last_version, new_mutation, new_stamp, new_supersedes, new_body)
          on conflict (account_id, kind, key) do update
          set (version, mutation_id, updated_at, supersedes, body) =
            (excluded.version, excluded.mutation_id, excluded.updated_at, excluded.supersedes, excluded.body)
          where records.version = base_version
            and (new_supersedes is null or records.mutation_id = any(new_supersedes));
          if found then
            return entered.last_version;
          end if;
          delete from mutations
          where (account_id, mutation_id, kind, key) = (account, new_mutation::uuid, new_kind, new_key);
        end if;
      end if;
      perform enter_account(account, moment, -1, -1);
      return null;
    end $$;
  `.execute(db);
}
