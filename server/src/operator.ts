// The operator's commands: `npm run operator -w server -- <command>`.
import { day, email } from '@middlewater/core/fields';
import { z } from 'zod';

import { sweepExpired } from './auth/sweep';
import { systemClock, type Storage } from './context';
import { noTimeout } from './database/connect';
import { rotateDataKey } from './encryption/rotate';
import { exitWith } from './exitWith';
import { openStorage } from './openStorage';
import { endPremium, grantPremium } from './premium/grants';
import { startNewEpoch } from './records/epoch';
import { readSettings, storageSettings } from './settings';

const usage = `Usage: npm run operator -w server -- <command>

  grant-premium <email> [YYYY-MM-DD]  Give premium to the end of that day (UTC), or until it is ended
  end-premium <email>                 End premium now, granted or paid for
  rotate-data-key                     Move every account from OLD_DATA_KEY to DATA_KEY
  new-epoch                           After a restore, make phones send what the backup lacks
  sweep                               Remove expired codes and sessions, as servers do by themselves`;

const lastDay = day
  .transform((date) => new Date(`${date}T23:59:59.999Z`))
  .refine((end) => end > systemClock.now(), 'That day has passed.');

/** Checks a command's arguments before the database is opened. */
const command =
  <Given>(schema: z.ZodType<Given>, run: (storage: Storage, given: Given) => Promise<string>) =>
  (words: string[]) => {
    const given = schema.safeParse(words, { error: () => 'Those are not the arguments of this command.' });
    if (!given.success) throw new Error(`${given.error.issues[0]?.message}\n\n${usage}`);
    return (storage: Storage) => run(storage, given.data);
  };

const nothing = z.tuple([]);

const commands = new Map(
  Object.entries({
    'grant-premium': command(z.tuple([email, lastDay.optional()]), async (storage, [address, until]) => {
      await grantPremium(storage, address, until ?? null);
      return `Premium is granted until ${until?.toISOString() ?? 'it is ended'}.`;
    }),
    'end-premium': command(z.tuple([email]), async (storage, [address]) => {
      await endPremium(storage, address);
      return 'Premium has ended. A store subscription still has to be cancelled in the store.';
    }),
    'rotate-data-key': command(nothing, async (storage) => {
      return `Accounts moved to DATA_KEY: ${await rotateDataKey(storage)}. OLD_DATA_KEY can now be unset.`;
    }),
    'new-epoch': command(
      nothing,
      async (storage) => `Accounts in a new epoch: ${await startNewEpoch(storage)}.`,
    ),
    sweep: command(nothing, async (storage) => {
      await sweepExpired(storage);
      return 'Expired codes and sessions are gone.';
    }),
  }),
);

async function main([name = '', ...words]: string[]) {
  const run = commands.get(name)?.(words);
  if (!run) throw new Error(usage);
  const { DATABASE_URL, DATA_KEY, OLD_DATA_KEY } = readSettings(storageSettings, process.env);
  const storage = await openStorage(DATABASE_URL, { current: DATA_KEY, old: OLD_DATA_KEY }, noTimeout);
  console.log(await run({ ...storage, clock: systemClock }));
  await storage.db.close();
}

main(process.argv.slice(2)).catch(exitWith);
