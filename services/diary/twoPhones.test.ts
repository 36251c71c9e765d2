import { expect, test } from 'vitest';

import { today, withServer } from '@/test/phone/withServer';

import { changeDraft, hidesChange } from './drafts';
import { deleteEntry } from './entries';

const { signedInPhones } = withServer();
const beginDraft = ({ store }) => changeDraft(store, today, (card) => ({ ...card, note: 'Unsaved' }));

test("a draft tells when it hides another phone's edit, and deleting the day keeps that edit", async () => {
  const [mine, other] = await signedInPhones(2);
  await mine.write('First');
  beginDraft(mine);
  await other.sync.now();
  await other.write('Never seen here');
  await mine.sync.now();
  expect(hidesChange(mine.store, today)).toBe(true);

  await deleteEntry(mine.store, today);
  await mine.sync.now();
  const { note, history } = mine.entry();
  expect([note, ...history].filter(Boolean)).toEqual(['Never seen here']);
});

test("a draft hides nothing when this phone's own save syncs, and deleting then leaves nothing", async () => {
  const [mine] = await signedInPhones(1);
  mine.faults.offline = true;
  await mine.write('First');
  beginDraft(mine);
  mine.faults.offline = false;
  await mine.sync.now();
  expect(hidesChange(mine.store, today)).toBe(false);

  await deleteEntry(mine.store, today);
  await mine.sync.now();
  expect(mine.entry()).toEqual({ history: [] });
});
