import { cairnsOf } from '@middlewater/core/cairns';
import { expect, it } from 'vitest';

import { skills } from '@/content/skills';
import { practiceOn } from '@/test/phone/records';
import { today, withServer } from '@/test/phone/withServer';

import { deletePractice } from './deletePractice';

const { signedInPhones } = withServer();

it('keeps every stone through several deletions, on a phone that never saw the practices too', async () => {
  const [mine, { store, sync }] = await signedInPhones(2);
  const practices = ['stop', 'radical-acceptance', 'observe'].map((skillId) =>
    practiceOn(today, { skillId }),
  );
  for (const practice of practices) await mine.store.save('practices', practice.id, practice);
  for (const { id } of practices) await deletePractice(mine.store, id);
  await mine.sync.now();

  await sync.now();
  expect(store.list('practices')).toEqual([]);
  expect(cairnsOf(store.summary(), skills, store.profile().cairns)).toEqual({
    mindfulness: 2,
    distress: 3,
    emotion: 1,
    interpersonal: 1,
  });
});
