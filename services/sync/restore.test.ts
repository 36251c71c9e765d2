// A real pg_dump and pg_restore, done as docs/operating.md says, with real phones on either side of it.
import { expect, onTestFinished, test } from 'vitest';

import { startBackend } from '@/dev/server/backend';
import { createThrowawayDatabase } from '@/dev/server/database';
import { practiceOn } from '@/test/phone/records';
import { connectedPhone, day, minute, today } from '@/test/phone/withServer';
import { backUp, restore } from '@/test/server/postgres';
import { run, settingsFor } from '@/test/server/processes';
import { testClock } from '@/test/server/testServer';

const email = 'robin@example.com';

async function restorableServer() {
  const clock = testClock(`${today}T12:00:00.000Z`);
  const [original, restored] = [await createThrowawayDatabase(), await createThrowawayDatabase()];
  const server = await startBackend({ databaseUrl: original.url, clock });
  onTestFinished(async () => {
    await server.stop();
    await Promise.all([original.drop(), restored.drop()]);
  });

  return {
    clock,
    backUp: () => backUp(original.url),

    async restore(backup) {
      await server.stop();
      restore(restored.url, backup);
      const env = { ...process.env, ...settingsFor(restored.url, '') };
      await run(process.execPath, ['--import', 'tsx', 'server/src/operator.ts', 'new-epoch'], { env });
      Object.assign(server, await startBackend({ databaseUrl: restored.url, clock }));
    },

    async signedInPhone() {
      const phone = connectedPhone(server, clock.now);
      await phone.signIn(email);
      return phone;
    },
  };
}

test("Scenario 10: after a restore of yesterday's backup, a phone sends again all that came since", async () => {
  const { clock, backUp, restore, signedInPhone } = await restorableServer();
  const [phone, lost] = [await signedInPhone(), await signedInPhone()];
  const [kept, edited, deleted, pending] = ['2027-01-01', '2025-06-01', '2027-01-03', '2027-01-04'];
  for (const date of [kept, edited, deleted]) await phone.write('in the backup', { date });
  const backup = await backUp();

  clock.advance(day);
  await lost.write('from a phone that is then lost');
  clock.advance(minute);
  await phone.write('new');
  await phone.write('edited', { date: edited });
  await phone.store.remove('diary', deleted);
  const practice = practiceOn(today);
  await phone.store.save('practices', practice.id, practice);
  await phone.sync.now();

  await restore(backup);
  await phone.write('sent before the reset', { date: pending });
  for (const { entry, store } of [phone, await signedInPhone()]) {
    expect(store.list('diary').map(({ data }) => data.note)).toEqual([
      'edited',
      'in the backup',
      'sent before the reset',
      'new',
    ]);
    expect(store.replacedVersions('diary')).toHaveLength(1);
    expect(entry().history).toEqual(['from a phone that is then lost']);
    expect(store.get('practices', practice.id)).toMatchObject({ data: practice, syncState: 'synced' });
  }
});

test('an account made since the backup is made again at sign-in, with every record', async () => {
  const { backUp, restore, signedInPhone } = await restorableServer();
  const backup = await backUp();
  const phone = await signedInPhone();
  const lostId = phone.state.account.id;
  await phone.write('only on this phone');

  await restore(backup);
  await phone.sync.now();
  expect(phone.state).toMatchObject({ status: 'signedIn', needsCode: true });
  await phone.signIn(email);
  expect(phone.state.account.id).not.toBe(lostId);
  expect((await signedInPhone()).entry().note).toBe('only on this phone');
});

test('a deleted entry stays deleted when its own phone sends it again with a later stamp', async () => {
  const { clock, backUp, restore, signedInPhone } = await restorableServer();
  const [writer, deleter, third] = [await signedInPhone(), await signedInPhone(), await signedInPhone()];
  const backup = await backUp();

  // The answer is lost, so the writer keeps its stamp from the future, which counts as now each time it is sent.
  writer.time.now = () => new Date(clock.now().getTime() + 365 * day);
  writer.line.tamper = (_, pass) => pass().then(() => Promise.reject(new TypeError('Lost')));
  await writer.write('deleted');
  writer.faults.offline = true;
  await deleter.sync.now();
  await deleter.store.remove('diary', today);
  await deleter.sync.now();
  clock.advance(minute);
  await third.write('kept');
  await deleter.sync.now();

  await restore(backup);
  clock.advance(minute);
  writer.faults.offline = false;
  writer.line.tamper = undefined;
  for (const phone of [writer, third, deleter, writer]) await phone.sync.now();
  const { note, history } = writer.entry();
  expect([note ?? [], history].flat()).toEqual(['kept']);
});
